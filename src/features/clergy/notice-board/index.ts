export { NoticeBoardScreen } from './screens/NoticeBoardScreen';
