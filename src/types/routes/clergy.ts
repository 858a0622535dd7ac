import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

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
  AnnouncementHelper: undefined;
  AnnouncementEditor: { sunday: string };
  AddressBook: undefined;
  NameDays: undefined;
};

export type ClergyScreenProps<Name extends keyof ClergyStackParams> = NativeStackScreenProps<
  ClergyStackParams,
  Name
>;

export type ClergyRoutes = {
  /** Shows sign-in without a session, and the panel with one. */
  Clergy: NavigatorScreenParams<ClergyStackParams> | undefined;
};
