export type LiturgyRoutes = {
  Readings: { date?: string; autoplayFormularyId?: string } | undefined;
};
