import { ClergyNavigator } from '../ClergyNavigator';
import { RootStack, type DeepLinkPaths } from '../RootStack';

export const clergyScreens = <RootStack.Screen name="Clergy" component={ClergyNavigator} />;

export const clergyPaths: DeepLinkPaths = {
  Clergy: {
    path: 'clergy-panel',
    initialRouteName: 'ClergyPanel',
    screens: {
      ClergyPanel: '',
      SignIn: 'sign-in',
      PasswordReset: 'password-reset',
      Formation: 'formation',
      Obligations: 'obligations',
      Certificates: 'certificates',
      Retreats: 'retreats',
      CashOffice: 'cash',
      NoticeBoard: 'notices',
      AnnouncementHelper: 'announcements',
      AnnouncementEditor: 'announcements/:sunday',
      AddressBook: 'address-book',
      NameDays: 'name-days',
    },
  },
};
