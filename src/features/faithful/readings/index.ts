export { FormularyPicker } from './components/FormularyPicker';
export { FormularySections } from './components/FormularySections';
export { PassageText } from './components/PassageText';
export { findGospel } from './formularies';
export { selectFormulary, useSelectedFormulary } from './hooks/useSelectedFormulary';
export { getExcerpt } from './passageText';
export { ReadingsScreen } from './screens/ReadingsScreen';
