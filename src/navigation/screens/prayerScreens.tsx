import { ConfessionScreen } from '@/features/faithful/confession';
import { LectioScreen, ResolutionsScreen } from '@/features/faithful/lectio';
import {
  AdorationScreen,
  LiturgicalCalendarScreen,
  LiturgicalDayScreen,
} from '@/features/faithful/liturgical-calendar';
import { LiturgyHelperScreen } from '@/features/faithful/liturgy-helper';
import {
  ExplanationScreen,
  ExplanationsScreen,
  ReflectionScreen,
} from '@/features/faithful/reflections';
import { SacramentScreen, SacramentsScreen } from '@/features/faithful/sacraments';
import { SaintScreen } from '@/features/faithful/saint';

import { RootStack, type DeepLinkPaths } from '../RootStack';

export const prayerScreens = (
  <RootStack.Group>
    <RootStack.Screen name="Lectio" component={LectioScreen} />
    <RootStack.Screen name="Resolutions" component={ResolutionsScreen} />
    <RootStack.Screen name="Saint" component={SaintScreen} />
    <RootStack.Screen name="Reflection" component={ReflectionScreen} />
    <RootStack.Screen name="Explanations" component={ExplanationsScreen} />
    <RootStack.Screen name="Explanation" component={ExplanationScreen} />
    <RootStack.Screen name="LiturgyHelper" component={LiturgyHelperScreen} />
    <RootStack.Screen name="LiturgicalCalendar" component={LiturgicalCalendarScreen} />
    <RootStack.Screen name="LiturgicalDay" component={LiturgicalDayScreen} />
    <RootStack.Screen name="Adoration" component={AdorationScreen} />
    <RootStack.Screen name="Sacraments" component={SacramentsScreen} />
    <RootStack.Screen name="Sacrament" component={SacramentScreen} />
    {/* On iOS, a swipe meant to turn a page back would discard the checkmarks. */}
    <RootStack.Screen
      name="Confession"
      component={ConfessionScreen}
      options={{ gestureEnabled: false }}
    />
  </RootStack.Group>
);

export const prayerPaths: DeepLinkPaths = {
  Lectio: 'lectio',
  Resolutions: 'resolutions',
  Saint: 'saint',
  Reflection: 'reflection',
  Explanations: 'explanations',
  Explanation: { path: 'explanations/:explanationId', parse: { explanationId: Number } },
  LiturgyHelper: 'liturgy-helper',
  LiturgicalCalendar: 'calendar',
  LiturgicalDay: 'calendar/day',
  Adoration: 'adoration',
  Sacraments: 'sacraments',
  Sacrament: 'sacraments/:sacramentId',
  Confession: 'confession',
};
