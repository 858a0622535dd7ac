export type NewsRoutes = {
  Article: { articleId: number };
  SavedArticles: undefined;
  Events: undefined;
  EventDetail: { eventId: number };
  Settings: undefined;
  Diocese: undefined;
  Privacy: undefined;
  Credits: undefined;
};
