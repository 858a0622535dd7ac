export { EventDetailScreen } from './screens/EventDetailScreen';
export { EventsScreen } from './screens/EventsScreen';
