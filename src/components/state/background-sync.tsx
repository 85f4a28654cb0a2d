import { useAccountSync } from '@/hooks/use-account-sync';
import { useConnectionMonitor } from '@/hooks/use-connection-monitor';

/** Runs the app-wide subscriptions in a leaf, so that their updates re-render no screen. */
export function BackgroundSync(): null {
  useConnectionMonitor();
  useAccountSync();
  return null;
}
