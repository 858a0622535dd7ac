import { RootStack, type DeepLinkPaths } from '../RootStack';

export const parishScreens = <RootStack.Group>{null}</RootStack.Group>;

export const parishPaths: DeepLinkPaths = {};
