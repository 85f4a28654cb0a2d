import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { CompareScreen } from '@/screens/guest/compare-screen';
import { FavouritesScreen } from '@/screens/guest/favourites-screen';
import { HomeScreen } from '@/screens/guest/home-screen';
import { MapScreen } from '@/screens/guest/map-screen';
import { ResultsScreen } from '@/screens/guest/results-screen';

import { RootStack, Tabs } from './navigators';
import { useStackOptions } from './use-stack-options';

// The search criteria are in the store and not in route params, because three screens share them.
export type SearchStackParamList = {
  Home: undefined;
  Results: undefined;
};

export type DiscoveryParamList = {
  Map: undefined;
  Compare: undefined;
};

const SearchStack = createNativeStackNavigator<SearchStackParamList>();

function SearchNavigator(): ReactElement {
  return (
    <SearchStack.Navigator screenOptions={useStackOptions()}>
      <SearchStack.Screen name="Home" component={HomeScreen} />
      <SearchStack.Screen name="Results" component={ResultsScreen} />
    </SearchStack.Navigator>
  );
}

export const searchTab = <Tabs.Screen name="Search" component={SearchNavigator} />;

export const favouritesTab = <Tabs.Screen name="Favourites" component={FavouritesScreen} />;

export const discoveryScreens = (
  <>
    <RootStack.Screen name="Map" component={MapScreen} options={{ animation: 'fade' }} />
    <RootStack.Screen name="Compare" component={CompareScreen} />
  </>
);
