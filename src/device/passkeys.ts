import Constants from 'expo-constants';
import * as Passkeys from 'react-native-passkeys';

import type { PasskeyService, WebAuthnJson } from '@/services/services';

type CreationOptions = Parameters<typeof Passkeys.create>[0];
type RequestOptions = Parameters<typeof Passkeys.get>[0];

/** iOS reports a cancellation in the error's code, and Android in its message. */
function isCancellation(error: unknown): boolean {
  const { code, message } = error as Error & { code?: string };
  return code === 'ERR_USER_CANCELLED' || message.includes('UserCancelled');
}

async function runCeremony(ceremony: Promise<object | null>): Promise<WebAuthnJson | null> {
  try {
    return (await ceremony) as WebAuthnJson | null;
  } catch (error) {
    if (isCancellation(error)) {
      return null;
    }
    throw error;
  }
}

export const passkeys: PasskeyService = {
  isSupported: Passkeys.isSupported,
  getDeviceName: () => Constants.deviceName,
  createCredential: (options) => runCeremony(Passkeys.create(options as CreationOptions)),
  getCredential: (options) => runCeremony(Passkeys.get(options as RequestOptions)),
};
