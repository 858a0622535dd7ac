export { LiturgyHelperScreen } from './screens/LiturgyHelperScreen';
