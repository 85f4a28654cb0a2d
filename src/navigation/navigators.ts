import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import type { RootStackParamList, TabParamList } from './types';

export const RootStack = createNativeStackNavigator<RootStackParamList>();
export const Tabs = createBottomTabNavigator<TabParamList>();

/** Navigates from code that is outside any screen. */
export const navigationRef = createNavigationContainerRef<RootStackParamList>();
