export { useSavedArticleCount } from './saved/savedStore';
export { useSavedFileSync } from './saved/useSavedFileSync';
export { ArticleScreen } from './screens/ArticleScreen';
export { NewsScreen } from './screens/NewsScreen';
export { SavedArticlesScreen } from './screens/SavedArticlesScreen';
