import { useAccountSync } from '@/hooks/use-account-sync';
import { useConnectionMonitor } from '@/hooks/use-connection-monitor';
import { useOfflinePrefetch } from '@/hooks/use-offline-prefetch';

/** Runs the app-wide subscriptions in a leaf, so that their updates re-render no screen. */
export function BackgroundSync(): null {
  useConnectionMonitor();
  useAccountSync();
  useOfflinePrefetch();
  return null;
}
