import { ReadingsScreen } from '@/features/faithful/readings';

import { RootStack, type DeepLinkPaths } from '../RootStack';

export const liturgyScreens = <RootStack.Screen name="Readings" component={ReadingsScreen} />;

export const liturgyPaths: DeepLinkPaths = { Readings: 'readings' };
