export type ClergyRoutes = {
  /** Shows sign-in without a session, and the panel with one. */
  Clergy: undefined;
};
