export { MyParishScreen } from './screens/MyParishScreen';
export { NextMassCard } from './components/NextMassCard';
