type DateParams = { date?: string } | undefined;

export type PrayerRoutes = {
  Lectio: DateParams;
  Saint: DateParams;
  Reflection: DateParams;
  LiturgyHelper: DateParams;
  Adoration: DateParams;
  LiturgicalCalendar: DateParams;
  Explanations: undefined;
  Sacraments: undefined;
  Confession: undefined;
};
