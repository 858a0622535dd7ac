export { getUpcomingSunday, hasPlaceholder, listPlaceholderLines } from './announcementDocument';
export { TEMPLATE_KEY, useAnnouncementText } from './hooks/useAnnouncementText';
export { AnnouncementEditorScreen } from './screens/AnnouncementEditorScreen';
export { AnnouncementHelperScreen } from './screens/AnnouncementHelperScreen';
