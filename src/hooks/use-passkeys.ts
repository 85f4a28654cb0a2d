import { useServices } from '@/services/context';
import {
  type Passkey,
  type Session,
  useBeginPasskeyRegistrationMutation,
  useBeginPasskeySignInMutation,
  useFinishPasskeyRegistrationMutation,
  useFinishPasskeySignInMutation,
} from '@/store/api';

const MAX_DEVICE_NAME_LENGTH = 60;

/** Each ceremony resolves to null if the user cancels the system dialog. */
interface Passkeys {
  isSupported: boolean;
  authenticateWithPasskey: () => Promise<Session | null>;
  registerPasskey: () => Promise<Passkey | null>;
}

export function usePasskeys(): Passkeys {
  const { passkeys } = useServices();
  const [beginSignIn] = useBeginPasskeySignInMutation();
  const [finishSignIn] = useFinishPasskeySignInMutation();
  const [beginRegistration] = useBeginPasskeyRegistrationMutation();
  const [finishRegistration] = useFinishPasskeyRegistrationMutation();

  async function authenticateWithPasskey(): Promise<Session | null> {
    const { challengeId, options } = await beginSignIn().unwrap();
    const credential = await passkeys.getCredential(options);
    return credential && finishSignIn({ passkeyCredential: { challengeId, credential } }).unwrap();
  }

  async function registerPasskey(): Promise<Passkey | null> {
    const { challengeId, options } = await beginRegistration().unwrap();
    const credential = await passkeys.createCredential(options);
    if (!credential) {
      return null;
    }
    const name = passkeys.getDeviceName()?.slice(0, MAX_DEVICE_NAME_LENGTH);
    return finishRegistration({ passkeyCredential: { challengeId, credential, name } }).unwrap();
  }

  return { isSupported: passkeys.isSupported(), authenticateWithPasskey, registerPasskey };
}
