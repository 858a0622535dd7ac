import { RootStack, type DeepLinkPaths } from '../RootStack';

export const newsScreens = <RootStack.Group>{null}</RootStack.Group>;

export const newsPaths: DeepLinkPaths = {};
