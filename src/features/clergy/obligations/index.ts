export { ObligationReminder } from './components/ObligationReminder';
export { usePendingObligations } from './hooks/useObligationsQuery';
export { ObligationsScreen } from './screens/ObligationsScreen';
