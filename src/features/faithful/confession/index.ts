export { ConfessionScreen } from './screens/ConfessionScreen';
