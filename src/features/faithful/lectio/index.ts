export { ResolutionCard } from './components/ResolutionCard';
export { LectioScreen } from './screens/LectioScreen';
export { ResolutionsScreen } from './screens/ResolutionsScreen';
