export type ParishRoutes = {
  ParishCatalogue: { mode?: 'pick' } | undefined;
  ParishDetail: { parishId: number };
  ParishMap: { parishId: number };
  Streams: undefined;
  StreamPlayer: { parishId: number };
  ClergyDirectory: undefined;
  ClergyProfile: { clergyId: number };
};

export type FindMassParams = { date?: string } | undefined;
export type MyParishParams = { section?: 'masses' | 'intentions' | 'announcements' } | undefined;
