export { AnnouncementText } from './components/AnnouncementText';
export {
  MyParishConfessionHours,
  MyParishContactCard,
  MyParishSickCallCard,
} from './components/MyParishCards';
export { NextMassCard } from './components/NextMassCard';
export { MyParishScreen } from './screens/MyParishScreen';
