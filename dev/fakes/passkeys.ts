import type { PasskeyService, WebAuthnJson } from '@/services/services';

async function runCeremony(ceremony: Promise<Credential | null>): Promise<WebAuthnJson | null> {
  try {
    return { ...((await ceremony) as PublicKeyCredential).toJSON() };
  } catch (error) {
    if (error instanceof DOMException && error.name === 'NotAllowedError') {
      return null;
    }
    throw error;
  }
}

/** Uses the browser's own WebAuthn, which needs the preview and the server on `localhost`. */
export const fakePasskeys: PasskeyService = {
  isSupported: () => true,
  getDeviceName: () => 'Browser preview',
  createCredential(options) {
    const publicKey = PublicKeyCredential.parseCreationOptionsFromJSON(
      options as unknown as PublicKeyCredentialCreationOptionsJSON,
    );
    return runCeremony(navigator.credentials.create({ publicKey }));
  },
  getCredential(options) {
    const publicKey = PublicKeyCredential.parseRequestOptionsFromJSON(
      options as unknown as PublicKeyCredentialRequestOptionsJSON,
    );
    return runCeremony(navigator.credentials.get({ publicKey }));
  },
};
