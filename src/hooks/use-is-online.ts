import { selectIsOnline } from '@/store/connection-slice';
import { useAppSelector } from '@/store/hooks';

/** False if the phone has no network or the server is unreachable. */
export function useIsOnline(): boolean {
  return useAppSelector(selectIsOnline);
}
