import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { FindMassScreen } from '@/features/faithful/find-mass';
import { MyParishScreen } from '@/features/faithful/my-parish';
import { NewsScreen } from '@/features/faithful/news';
import { TodayScreen } from '@/features/faithful/today';
import { MoreScreen } from '@/features/shared/more';
import type { TabParams } from '@/types/navigation';

import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabParams>();

export function TabNavigator() {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="Today" component={TodayScreen} />
      <Tabs.Screen name="News" component={NewsScreen} />
      <Tabs.Screen name="MyParish" component={MyParishScreen} />
      <Tabs.Screen name="FindMass" component={FindMassScreen} />
      <Tabs.Screen name="More" component={MoreScreen} />
    </Tabs.Navigator>
  );
}
