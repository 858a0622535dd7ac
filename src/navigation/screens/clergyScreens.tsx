import { RootStack, type DeepLinkPaths } from '../RootStack';

export const clergyScreens = <RootStack.Group>{null}</RootStack.Group>;

export const clergyPaths: DeepLinkPaths = {};
