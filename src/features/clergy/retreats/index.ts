export { RetreatsScreen } from './screens/RetreatsScreen';
