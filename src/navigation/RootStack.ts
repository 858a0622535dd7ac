import type { PathConfigMap } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import type { RootStackParams } from '@/types/navigation';

export const RootStack = createNativeStackNavigator<RootStackParams>();

export type DeepLinkPaths = PathConfigMap<RootStackParams>;
