import { ClergyNavigator } from '../ClergyNavigator';
import { RootStack, type DeepLinkPaths } from '../RootStack';

const ID_PARSERS = { parishId: Number, intentionId: Number };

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
      ParishEditor: { path: 'parish/:parishId', parse: ID_PARSERS },
      AnnouncementPublish: { path: 'parish/:parishId/announcements/:sunday', parse: ID_PARSERS },
      IntentionPaste: { path: 'parish/:parishId/paste', parse: ID_PARSERS },
      IntentionPreview: { path: 'parish/:parishId/paste/preview', parse: ID_PARSERS },
      IntentionForm: { path: 'parish/:parishId/intention', parse: ID_PARSERS },
      DayHours: { path: 'parish/:parishId/hours/:date', parse: ID_PARSERS },
    },
  },
};
