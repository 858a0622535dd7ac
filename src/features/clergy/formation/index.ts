export { FormationScreen } from './screens/FormationScreen';
