export { FindMassScreen } from './screens/FindMassScreen';
