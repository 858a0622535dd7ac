import { RootStack, type DeepLinkPaths } from '../RootStack';

export const liturgyScreens = <RootStack.Group>{null}</RootStack.Group>;

export const liturgyPaths: DeepLinkPaths = {};
