export type NewsRoutes = {
  SavedArticles: undefined;
  Events: undefined;
  Settings: undefined;
};
