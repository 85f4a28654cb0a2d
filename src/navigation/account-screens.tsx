import { AccountScreen } from '@/screens/account/account-screen';
import { DeleteAccountScreen } from '@/screens/account/delete-account-screen';
import { EditProfileScreen } from '@/screens/account/edit-profile-screen';
import { LicencesScreen } from '@/screens/account/licences-screen';
import { NotificationSettingsScreen } from '@/screens/account/notification-settings-screen';
import { PasskeysScreen } from '@/screens/account/passkeys-screen';

import { RootStack, Tabs } from './navigators';

export type AccountParamList = {
  EditProfile: undefined;
  NotificationSettings: undefined;
  Passkeys: undefined;
  Licences: undefined;
  DeleteAccount: undefined;
};

export const accountTab = <Tabs.Screen name="Account" component={AccountScreen} />;

export const accountScreens = (
  <>
    <RootStack.Screen name="EditProfile" component={EditProfileScreen} />
    <RootStack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
    <RootStack.Screen name="Passkeys" component={PasskeysScreen} />
    <RootStack.Screen name="Licences" component={LicencesScreen} />
    <RootStack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
  </>
);
