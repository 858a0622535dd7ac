export type ParishRoutes = {
  ParishCatalogue: { mode?: 'pick' } | undefined;
  ParishDetail: { parishId: number };
  Streams: undefined;
  ClergyDirectory: undefined;
};

export type FindMassParams = { date?: string } | undefined;
export type MyParishParams = undefined;
