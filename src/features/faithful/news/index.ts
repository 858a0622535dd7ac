export { NewsScreen } from './screens/NewsScreen';
