type DateParams = { date?: string } | undefined;

export type PrayerRoutes = {
  Lectio: { date?: string; step?: 'resolution' } | undefined;
  Resolutions: undefined;
  Saint: DateParams;
  Reflection: DateParams;
  LiturgyHelper: DateParams;
  Adoration: DateParams;
  LiturgicalCalendar: DateParams;
  LiturgicalDay: DateParams;
  Explanations: undefined;
  Explanation: { explanationId: number };
  Sacraments: undefined;
  Sacrament: { sacramentId: string };
  Confession: undefined;
};
