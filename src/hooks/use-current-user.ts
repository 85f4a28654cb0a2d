import type { User } from '@/store/api';
import { useAppSelector } from '@/store/hooks';
import { selectCurrentUser, selectIsSignedIn } from '@/store/session-slice';

export function useCurrentUser(): User | null {
  return useAppSelector(selectCurrentUser);
}

export function useIsSignedIn(): boolean {
  return useAppSelector(selectIsSignedIn);
}
