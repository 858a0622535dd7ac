import { createNativeStackNavigator } from '@react-navigation/native-stack';

import {
  AnnouncementEditorScreen,
  AnnouncementHelperScreen,
} from '@/features/clergy/announcement-helper';
import { CashOfficeScreen } from '@/features/clergy/cash-office';
import { AddressBookScreen, NameDaysScreen } from '@/features/clergy/contacts';
import { CertificatesScreen } from '@/features/clergy/documents';
import { FormationScreen } from '@/features/clergy/formation';
import { NoticeBoardScreen } from '@/features/clergy/notice-board';
import { ObligationsScreen } from '@/features/clergy/obligations';
import { ClergyPanelScreen } from '@/features/clergy/panel';
import {
  AnnouncementPublishScreen,
  DayHoursScreen,
  IntentionFormScreen,
  IntentionPasteScreen,
  IntentionPreviewScreen,
  ParishEditorScreen,
} from '@/features/clergy/parish-editor';
import { RetreatsScreen } from '@/features/clergy/retreats';
import { PasswordResetScreen, SignInScreen } from '@/features/clergy/sign-in';
import { useSessionStore } from '@/services/session/sessionStore';
import type { ClergyStackParams } from '@/types/routes/clergy';

const Stack = createNativeStackNavigator<ClergyStackParams>();

/** The panel's screens exist only with a session, so no link or back gesture reaches them without one. */
export function ClergyNavigator() {
  const { session, isRestored } = useSessionStore();
  if (!isRestored) return null;

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {session ? (
        <>
          <Stack.Screen name="ClergyPanel" component={ClergyPanelScreen} />
          <Stack.Screen name="Formation" component={FormationScreen} />
          <Stack.Screen name="Obligations" component={ObligationsScreen} />
          <Stack.Screen name="Certificates" component={CertificatesScreen} />
          <Stack.Screen name="Retreats" component={RetreatsScreen} />
          <Stack.Screen name="CashOffice" component={CashOfficeScreen} />
          <Stack.Screen name="NoticeBoard" component={NoticeBoardScreen} />
          <Stack.Screen name="AnnouncementHelper" component={AnnouncementHelperScreen} />
          <Stack.Screen name="AnnouncementEditor" component={AnnouncementEditorScreen} />
          <Stack.Screen name="AddressBook" component={AddressBookScreen} />
          <Stack.Screen name="NameDays" component={NameDaysScreen} />
          <Stack.Screen name="ParishEditor" component={ParishEditorScreen} />
          <Stack.Screen name="AnnouncementPublish" component={AnnouncementPublishScreen} />
          <Stack.Screen name="IntentionPaste" component={IntentionPasteScreen} />
          <Stack.Screen name="IntentionPreview" component={IntentionPreviewScreen} />
          <Stack.Screen name="IntentionForm" component={IntentionFormScreen} />
          <Stack.Screen name="DayHours" component={DayHoursScreen} />
        </>
      ) : (
        <>
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="PasswordReset" component={PasswordResetScreen} />
        </>
      )}
    </Stack.Navigator>
  );
}
