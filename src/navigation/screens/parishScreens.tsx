import { ClergyDirectoryScreen, ClergyProfileScreen } from '@/features/faithful/clergy-directory';
import {
  ParishCatalogueScreen,
  ParishDetailScreen,
  ParishMapScreen,
} from '@/features/faithful/parishes';
import { StreamPlayerScreen, StreamsScreen } from '@/features/faithful/streams';

import { RootStack, type DeepLinkPaths } from '../RootStack';

export const parishScreens = (
  <RootStack.Group>
    <RootStack.Screen name="ParishCatalogue" component={ParishCatalogueScreen} />
    <RootStack.Screen name="ParishDetail" component={ParishDetailScreen} />
    <RootStack.Screen name="ParishMap" component={ParishMapScreen} />
    <RootStack.Screen name="Streams" component={StreamsScreen} />
    <RootStack.Screen name="StreamPlayer" component={StreamPlayerScreen} />
    <RootStack.Screen name="ClergyDirectory" component={ClergyDirectoryScreen} />
    <RootStack.Screen name="ClergyProfile" component={ClergyProfileScreen} />
  </RootStack.Group>
);

export const parishPaths: DeepLinkPaths = {
  ParishCatalogue: 'parishes',
  ParishDetail: { path: 'parishes/:parishId', parse: { parishId: Number } },
  ParishMap: { path: 'parishes/:parishId/map', parse: { parishId: Number } },
  Streams: 'streams',
  StreamPlayer: { path: 'streams/:parishId', parse: { parishId: Number } },
  ClergyDirectory: 'clergy-directory',
  ClergyProfile: { path: 'clergy-directory/:clergyId', parse: { clergyId: Number } },
};
