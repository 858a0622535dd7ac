export { SaintCard } from './components/SaintCard';
export { useChosenSaint } from './saintChoiceStore';
export { joinSaintNames } from './saintNames';
export { SaintScreen } from './screens/SaintScreen';
