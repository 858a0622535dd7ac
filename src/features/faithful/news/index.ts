export { useSavedArticleCount } from './saved/savedStore';
export { useSavedFilePurge } from './saved/useSavedFilePurge';
export { ArticleScreen } from './screens/ArticleScreen';
export { NewsScreen } from './screens/NewsScreen';
export { SavedArticlesScreen } from './screens/SavedArticlesScreen';
