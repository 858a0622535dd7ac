export { CreditsScreen } from './screens/CreditsScreen';
export { DioceseScreen } from './screens/DioceseScreen';
export { PrivacyScreen } from './screens/PrivacyScreen';
export { SettingsScreen } from './screens/SettingsScreen';
