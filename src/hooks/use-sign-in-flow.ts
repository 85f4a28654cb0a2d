import {
  CommonActions,
  type NavigationState,
  type PartialState,
  useNavigation,
} from '@react-navigation/native';

import type { Session } from '@/store/api';
import { useAppStore } from '@/store/hooks';
import { selectCurrentUser } from '@/store/session-slice';
import { startSession } from '@/store/session-thunks';
import { playSuccessHaptic } from '@/utils/haptics';

const SIGN_IN_ROUTE_NAMES = ['Welcome', 'SignIn', 'VerifyCode', 'ProfileSetup'];

interface SignInFlow {
  /** Starts the session, then opens profile setup for a new user or else exits. */
  completeSignIn: (session: Session) => Promise<void>;
  /** Returns to the screen below the sign-in screens, or to Home if there is none. */
  exitSignIn: () => void;
}

export function useSignInFlow(): SignInFlow {
  const navigation = useNavigation();
  const store = useAppStore();

  function replaceSignInRoutes({ isProfileMissing = false, isDifferentUser = false } = {}): void {
    navigation.dispatch((state) => {
      const otherRoutes = state.routes.filter(({ name }) => !SIGN_IN_ROUTE_NAMES.includes(name));
      // The mounted screens hold the previous user's input, which a different user must not see.
      const baseRoutes =
        isDifferentUser || otherRoutes.length === 0 ? [{ name: 'Tabs' }] : otherRoutes;
      const routes = isProfileMissing ? [...baseRoutes, { name: 'ProfileSetup' }] : baseRoutes;
      return CommonActions.reset({ routes } as PartialState<NavigationState>);
    });
  }

  async function completeSignIn(session: Session): Promise<void> {
    const previousUser = selectCurrentUser(store.getState());
    await store.dispatch(startSession(session));
    playSuccessHaptic();
    replaceSignInRoutes({
      isProfileMissing: session.user.displayName === '',
      isDifferentUser: previousUser !== null && previousUser.id !== session.user.id,
    });
  }

  return { completeSignIn, exitSignIn: () => replaceSignInRoutes() };
}
