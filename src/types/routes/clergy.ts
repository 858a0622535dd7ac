import type { NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type ClergyStackParams = {
  SignIn: undefined;
  PasswordReset: undefined;
  ClergyPanel: undefined;
  Formation: undefined;
  Obligations: undefined;
  Certificates: undefined;
  Retreats: undefined;
  CashOffice: undefined;
  NoticeBoard: undefined;
  AnnouncementHelper: { sunday?: string } | undefined;
  AnnouncementEditor: { sunday: string };
  AddressBook: undefined;
  NameDays: undefined;
  ParishEditor: { parishId: number; tab?: 'announcements' | 'intentions' | 'hours'; date?: string };
  AnnouncementPublish: { parishId: number; sunday: string };
  IntentionPaste: { parishId: number };
  IntentionPreview: { parishId: number };
  IntentionForm: { parishId: number; date?: string; intentionId?: number };
  DayHours: { parishId: number; date: string };
};

export type ClergyNavigation = NativeStackNavigationProp<ClergyStackParams>;

export type ClergyScreenProps<Name extends keyof ClergyStackParams> = NativeStackScreenProps<
  ClergyStackParams,
  Name
>;

export type ClergyRoutes = {
  /** Shows sign-in without a session, and the panel with one. */
  Clergy: NavigatorScreenParams<ClergyStackParams> | undefined;
};
