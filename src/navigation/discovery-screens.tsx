import { Tabs } from './navigators';

export type SearchStackParamList = {
  Home: undefined;
  Results: undefined;
};

export type DiscoveryParamList = {
  Map: undefined;
  Compare: undefined;
};

export const searchTab = <Tabs.Screen name="Search">{() => null}</Tabs.Screen>;

export const favouritesTab = <Tabs.Screen name="Favourites">{() => null}</Tabs.Screen>;

export const discoveryScreens = <></>;
