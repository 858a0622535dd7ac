import { RootStack, type DeepLinkPaths } from '../RootStack';

export const prayerScreens = <RootStack.Group>{null}</RootStack.Group>;

export const prayerPaths: DeepLinkPaths = {};
