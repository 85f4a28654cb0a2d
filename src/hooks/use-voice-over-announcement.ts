import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** A message that includes the input's length changes on every keystroke. */
const DEBOUNCE_MS = 500;

/** Announces `message` on iOS, which does not implement `aria-live`. */
export function useVoiceOverAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (!message || Platform.OS !== 'ios') {
      return;
    }
    const timer = setTimeout(() => {
      // Without `queue`, each error of a form would interrupt the previous one.
      AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
    }, DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [message]);
}
