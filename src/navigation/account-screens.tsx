import { Tabs } from './navigators';

export type AccountParamList = {
  EditProfile: undefined;
  NotificationSettings: undefined;
  Passkeys: undefined;
  Licences: undefined;
  DeleteAccount: undefined;
};

export const accountTab = <Tabs.Screen name="Account">{() => null}</Tabs.Screen>;

export const accountScreens = <></>;
