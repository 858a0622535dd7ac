import { DefaultTheme, NavigationContainer } from '@react-navigation/native';

import { SheetHost } from '@/components';
import { useTheme } from '@/theme';

import { BackgroundTasks } from './BackgroundTasks';
import { linking } from './linking';
import { RootStack } from './RootStack';
import { clergyScreens } from './screens/clergyScreens';
import { liturgyScreens } from './screens/liturgyScreens';
import { newsScreens } from './screens/newsScreens';
import { parishScreens } from './screens/parishScreens';
import { prayerScreens } from './screens/prayerScreens';
import { TabNavigator } from './TabNavigator';

export function RootNavigator() {
  const { scheme, colors } = useTheme();
  const navigationTheme = {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: { ...DefaultTheme.colors, background: colors.background, card: colors.surface },
  };

  return (
    <NavigationContainer linking={linking} theme={navigationTheme}>
      <SheetHost>
        <RootStack.Navigator screenOptions={{ headerShown: false }}>
          <RootStack.Screen name="Tabs" component={TabNavigator} />
          {liturgyScreens}
          {prayerScreens}
          {parishScreens}
          {newsScreens}
          {clergyScreens}
        </RootStack.Navigator>
        <BackgroundTasks />
      </SheetHost>
    </NavigationContainer>
  );
}
