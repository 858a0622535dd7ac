export { AnnouncementText } from './components/AnnouncementText';
export { MyParishConfessionHours, MyParishContactCard } from './components/MyParishCards';
export { NextMassCard } from './components/NextMassCard';
export { WeekStrip } from './components/WeekStrip';
export { MyParishScreen } from './screens/MyParishScreen';
