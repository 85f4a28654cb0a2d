import { CommonActions, useNavigation } from '@react-navigation/native';

import type { Session } from '@/store/api';
import { useAppStore } from '@/store/hooks';
import { selectCurrentUser } from '@/store/session-slice';
import { startSession } from '@/store/session-thunks';
import { playSuccessHaptic } from '@/utils/haptics';

const SIGN_IN_ROUTE_NAMES = ['Welcome', 'SignIn', 'VerifyCode', 'ProfileSetup'];

interface NamedRoute {
  name: string;
}

interface SignInFlow {
  /** Starts the session, then opens profile setup for a new user or else exits. */
  completeSignIn: (session: Session) => Promise<void>;
  /** Returns to the screen below the sign-in screens, or to Home if there is none. */
  exitSignIn: () => void;
}

/** The remaining routes keep their keys, so their screens stay mounted. `Tabs` is always first. */
function removeSignInRoutes(routes: NamedRoute[] = []): NamedRoute[] {
  const otherRoutes = routes.filter(({ name }) => !SIGN_IN_ROUTE_NAMES.includes(name));
  return otherRoutes[0]?.name === 'Tabs' ? otherRoutes : [{ name: 'Tabs' }, ...otherRoutes];
}

export function useSignInFlow(): SignInFlow {
  const navigation = useNavigation();
  const store = useAppStore();

  function exitSignIn(): void {
    const routes = removeSignInRoutes(navigation.getState()?.routes);
    navigation.dispatch(CommonActions.reset({ routes }));
  }

  async function completeSignIn(session: Session): Promise<void> {
    const previousUser = selectCurrentUser(store.getState());
    await store.dispatch(startSession(session));
    playSuccessHaptic();

    // The mounted screens hold the previous user's input, which a different user must not see.
    const isDifferentUser = previousUser !== null && previousUser.id !== session.user.id;
    const routes = removeSignInRoutes(isDifferentUser ? [] : navigation.getState()?.routes);
    if (session.user.displayName === '') {
      routes.push({ name: 'ProfileSetup' });
    }
    navigation.dispatch(CommonActions.reset({ routes }));
  }

  return { completeSignIn, exitSignIn };
}
