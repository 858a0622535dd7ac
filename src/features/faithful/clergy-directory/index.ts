export { buildClergyIndex, searchClergy } from './clergySearch';
export { ParishClergy } from './components/ParishClergy';
export { ClergyDirectoryScreen } from './screens/ClergyDirectoryScreen';
export { ClergyProfileScreen } from './screens/ClergyProfileScreen';
