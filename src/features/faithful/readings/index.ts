export { CelebrationPage } from './components/CelebrationPage';
export { DayScroll } from './components/DayScroll';
export { FormularyPicker } from './components/FormularyPicker';
export { CrossDivider, FormularySections } from './components/FormularySections';
export { ReadingSection } from './components/ReadingSection';
export { findGospel } from './formularies';
export { useSelectedFormulary } from './hooks/useSelectedFormulary';
export { getExcerpt } from './passageText';
export { ReadingsScreen } from './screens/ReadingsScreen';
