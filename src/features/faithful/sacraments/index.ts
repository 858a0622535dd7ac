export { SacramentScreen } from './screens/SacramentScreen';
export { SacramentsScreen } from './screens/SacramentsScreen';
