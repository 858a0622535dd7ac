export { AdorationScreen } from './screens/AdorationScreen';
export { LiturgicalCalendarScreen } from './screens/LiturgicalCalendarScreen';
export { LiturgicalDayScreen } from './screens/LiturgicalDayScreen';
