import { useEffect } from 'react';

import { api } from '@/store/api';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectLocale } from '@/store/preferences-slice';
import { registerPushToken } from '@/store/push-thunks';
import { selectToken } from '@/store/session-slice';

import { useCurrentUser } from './use-current-user';
import { useIsOnline } from './use-is-online';
import { useOnForeground } from './use-on-foreground';

/** Refreshes the user, and gives the server the push token and language for its notifications. */
export function useAccountSync(): void {
  const dispatch = useAppDispatch();
  const token = useAppSelector(selectToken);
  const locale = useAppSelector(selectLocale);
  const serverLocale = useCurrentUser()?.locale;
  const isOnline = useIsOnline();

  api.endpoints.getMe.useQuerySubscription(undefined, { skip: !token });

  useEffect(() => {
    if (token && isOnline) {
      void dispatch(registerPushToken());
    }
  }, [dispatch, isOnline, token]);

  // The user may have granted the permission in the phone's settings.
  useOnForeground(() => token && dispatch(registerPushToken()));

  useEffect(() => {
    if (token && isOnline && locale && locale !== serverLocale) {
      void dispatch(api.endpoints.updateMe.initiate({ userUpdate: { locale } }, { track: false }));
    }
  }, [dispatch, isOnline, locale, serverLocale, token]);
}
