import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { ClergyRoutes } from './routes/clergy';
import type { LiturgyRoutes } from './routes/liturgy';
import type { NewsRoutes } from './routes/news';
import type { FindMassParams, MyParishParams, ParishRoutes } from './routes/parish';
import type { PrayerRoutes } from './routes/prayer';

export type TabParams = {
  Today: undefined;
  News: undefined;
  MyParish: MyParishParams;
  FindMass: FindMassParams;
  More: undefined;
};

export type RootStackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
} & LiturgyRoutes &
  PrayerRoutes &
  ParishRoutes &
  NewsRoutes &
  ClergyRoutes;

export type RootScreenProps<Name extends keyof RootStackParams> = NativeStackScreenProps<
  RootStackParams,
  Name
>;

export type TabScreenProps<Name extends keyof TabParams> = CompositeScreenProps<
  BottomTabScreenProps<TabParams, Name>,
  RootScreenProps<'Tabs'>
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging needs an interface
    interface RootParamList extends RootStackParams {}
  }
}
