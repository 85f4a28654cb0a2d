import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { AccountParamList } from './account-screens';
import type { AuthParamList } from './auth-screens';
import type { BookingParamList } from './booking-screens';
import type { DiscoveryParamList, SearchStackParamList } from './discovery-screens';
import type { MessagingParamList } from './messaging-screens';
import type { OwnerParamList } from './owner-screens';

export type TabParamList = {
  Search: NavigatorScreenParams<SearchStackParamList> | undefined;
  Favourites: undefined;
  Bookings: undefined;
  Chats: undefined;
  Account: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
} & AccountParamList &
  AuthParamList &
  BookingParamList &
  DiscoveryParamList &
  MessagingParamList &
  OwnerParamList;

export type RootScreenProps<RouteName extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  RouteName
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
