import { EventDetailScreen, EventsScreen } from '@/features/faithful/events';
import { ArticleScreen, SavedArticlesScreen } from '@/features/faithful/news';
import {
  CreditsScreen,
  DioceseScreen,
  PrivacyScreen,
  SettingsScreen,
} from '@/features/shared/settings';

import { RootStack, type DeepLinkPaths } from '../RootStack';

export const newsScreens = (
  <RootStack.Group>
    <RootStack.Screen name="Article" component={ArticleScreen} />
    <RootStack.Screen name="SavedArticles" component={SavedArticlesScreen} />
    <RootStack.Screen name="Events" component={EventsScreen} />
    <RootStack.Screen name="EventDetail" component={EventDetailScreen} />
    <RootStack.Screen name="Settings" component={SettingsScreen} />
    <RootStack.Screen name="Diocese" component={DioceseScreen} />
    <RootStack.Screen name="Privacy" component={PrivacyScreen} />
    <RootStack.Screen name="Credits" component={CreditsScreen} />
  </RootStack.Group>
);

// Push notifications carry the paths of Article and EventDetail.
export const newsPaths: DeepLinkPaths = {
  Article: { path: 'articles/:articleId', parse: { articleId: Number } },
  SavedArticles: 'saved',
  Events: 'events',
  EventDetail: { path: 'events/:eventId', parse: { eventId: Number } },
  Settings: 'settings',
  Diocese: 'diocese',
  Privacy: 'privacy',
  Credits: 'credits',
};
