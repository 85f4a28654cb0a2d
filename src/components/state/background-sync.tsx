import { useAccountSync } from '@/hooks/use-account-sync';
import { useConnectionMonitor } from '@/hooks/use-connection-monitor';
import { useLiveConnection } from '@/hooks/use-live-connection';
import { useOfflinePrefetch } from '@/hooks/use-offline-prefetch';
import { useUnreadPrefetch } from '@/hooks/use-unread-prefetch';

/** Runs the app-wide subscriptions in a leaf, so that their updates re-render no screen. */
export function BackgroundSync(): null {
  useConnectionMonitor();
  useAccountSync();
  useLiveConnection();
  useOfflinePrefetch();
  useUnreadPrefetch();
  return null;
}
