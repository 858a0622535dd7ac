export type LiturgyRoutes = {
  Readings: { date?: string } | undefined;
};
