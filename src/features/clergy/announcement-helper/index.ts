export { AnnouncementEditorScreen } from './screens/AnnouncementEditorScreen';
export { AnnouncementHelperScreen } from './screens/AnnouncementHelperScreen';
