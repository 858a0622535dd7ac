export { useUnconfirmedFeastCount } from './hooks/useEditableParish';
export { AnnouncementPublishScreen } from './screens/AnnouncementPublishScreen';
export { DayHoursScreen } from './screens/DayHoursScreen';
export { IntentionFormScreen } from './screens/IntentionFormScreen';
export { IntentionPasteScreen } from './screens/IntentionPasteScreen';
export { IntentionPreviewScreen } from './screens/IntentionPreviewScreen';
export { ParishEditorScreen } from './screens/ParishEditorScreen';
