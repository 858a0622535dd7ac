export { CashOfficeScreen } from './screens/CashOfficeScreen';
