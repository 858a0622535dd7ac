export { MyParishScreen } from './screens/MyParishScreen';
