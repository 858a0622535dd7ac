export { StreamPlayerScreen } from './screens/StreamPlayerScreen';
export { StreamsScreen } from './screens/StreamsScreen';
