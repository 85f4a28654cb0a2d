import { StackActions } from '@react-navigation/native';
import { useEffect } from 'react';
import { shallowEqual } from 'react-redux';

import { useServices } from '@/services/context';
import { getNotificationRoute } from '@/utils/notification-route';

import { navigationRef } from './navigators';

function openPushTarget(data: unknown): void {
  const { name, params } = getNotificationRoute(data);
  const currentRoute = navigationRef.getCurrentRoute();
  const isAlreadyOpen = currentRoute?.name === name && shallowEqual(currentRoute.params, params);
  if (!isAlreadyOpen) {
    // `navigate` would reuse an open screen of the same name, with another record's input in it.
    navigationRef.dispatch(StackActions.push(name, params));
  }
}

/** Opens the screen of each tapped push notification, including the one that launched the app. */
export function usePushRouting(): void {
  const { push } = useServices();
  useEffect(() => push.addTapListener(openPushTarget), [push]);
}
