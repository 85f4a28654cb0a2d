import { useEffect } from 'react';

import { useAppSelector, useAppStore } from '@/store/hooks';
import { ownerAreaToggled, selectIsInOwnerArea } from '@/store/preferences-slice';
import { selectCurrentUser, selectIsSignInRequired } from '@/store/session-slice';

import { navigationRef } from './navigators';
import { usePushRouting } from './use-push-routing';

/** After a 401, presents sign-in over the current screen, which stays mounted with its input. */
function useSignInPrompt(): void {
  const isSignInRequired = useAppSelector(selectIsSignInRequired);

  useEffect(() => {
    if (isSignInRequired) {
      navigationRef.navigate('SignIn');
    }
  }, [isSignInRequired]);
}

/** Records whether the owner area is open, and reopens it on launch unless a link was opened. */
function useOwnerAreaRestoration(): void {
  const store = useAppStore();

  useEffect(() => {
    const state = store.getState();
    const isOnInitialRoute = !navigationRef.canGoBack();
    if (isOnInitialRoute && selectIsInOwnerArea(state) && selectCurrentUser(state)?.isOwner) {
      navigationRef.navigate('OwnerDashboard');
    }
    return navigationRef.addListener('state', ({ data }) => {
      const routes = data.state?.routes ?? [];
      store.dispatch(ownerAreaToggled(routes.some((route) => route.name === 'OwnerDashboard')));
    });
  }, [store]);
}

/** Reopens profile setup above any launch route if the app was closed before a name was saved. */
function useProfileSetupRestoration(): void {
  const store = useAppStore();

  useEffect(() => {
    if (selectCurrentUser(store.getState())?.displayName === '') {
      navigationRef.navigate('ProfileSetup');
    }
  }, [store]);
}

/** Navigation that no tap starts. It follows the navigator, whose effects must run first. */
export function AutomaticNavigation(): null {
  useOwnerAreaRestoration();
  usePushRouting();
  useProfileSetupRestoration();
  useSignInPrompt();
  return null;
}
