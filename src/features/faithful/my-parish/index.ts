export { AnnouncementText } from './components/AnnouncementText';
export { MyParishConfessionHours, MyParishContactCard } from './components/MyParishCards';
export { NextMassCard } from './components/NextMassCard';
export { MyParishScreen } from './screens/MyParishScreen';
