import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { useAppStore } from '@/store/hooks';
import { selectIsSignedIn } from '@/store/session-slice';

/**
 * Returns a stable function that runs `action` for a signed-in user. Otherwise it presents sign-in
 * and runs `action` on return to the calling screen, unless the user dismissed sign-in.
 */
export function useRequireSignIn(): (action: () => unknown) => void {
  const navigation = useNavigation();
  const store = useAppStore();

  return useCallback(
    (action) => {
      if (selectIsSignedIn(store.getState())) {
        action();
        return;
      }
      const removeListener = navigation.addListener('focus', () => {
        removeListener();
        if (selectIsSignedIn(store.getState())) {
          action();
        }
      });
      navigation.navigate('SignIn');
    },
    [navigation, store],
  );
}
