export { ClergyPanelScreen } from './screens/ClergyPanelScreen';
