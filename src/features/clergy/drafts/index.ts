export { PasteButton } from './components/PasteButton';
export { useDraft } from './hooks/useDraft';
