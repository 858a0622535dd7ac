export { useUsageReporting } from './useUsageReporting';
