import type { LinkingOptions } from '@react-navigation/native';

import type { RootStackParams } from '@/types/navigation';

import { clergyPaths } from './screens/clergyScreens';
import { liturgyPaths } from './screens/liturgyScreens';
import { newsPaths } from './screens/newsScreens';
import { parishPaths } from './screens/parishScreens';
import { prayerPaths } from './screens/prayerScreens';

export const linking: LinkingOptions<RootStackParams> = {
  prefixes: ['rozeta://'],
  config: {
    // A deep link opens above the tabs, so Back always has a destination.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Today: '',
          News: 'news',
          MyParish: 'my-parish',
          FindMass: 'find-mass',
          More: 'more',
        },
      },
      ...liturgyPaths,
      ...prayerPaths,
      ...parishPaths,
      ...newsPaths,
      ...clergyPaths,
    },
  },
};
