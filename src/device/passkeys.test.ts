import { passkeys } from './passkeys';

jest.mock('react-native-passkeys', () => ({ create: jest.fn(), get: jest.fn() }));
const Passkeys = jest.requireMock('react-native-passkeys');

test("returns the authenticator's credential", async () => {
  Passkeys.create.mockResolvedValue({ id: 'credential-1' });

  expect(await passkeys.createCredential({ challenge: 'abc' })).toEqual({ id: 'credential-1' });
});

test.each([
  ['iOS', Object.assign(new Error('The operation failed.'), { code: 'ERR_USER_CANCELLED' })],
  ['Android', Object.assign(new Error('UserCancelled'), { code: 'Passkey Get' })],
])('returns null for a cancellation on %s', async (_platform, error) => {
  Passkeys.get.mockRejectedValue(error);

  expect(await passkeys.getCredential({})).toBeNull();
});

test('rejects with any other error', async () => {
  Passkeys.get.mockRejectedValue(new Error('NoCredentials'));

  await expect(passkeys.getCredential({})).rejects.toThrow('NoCredentials');
});
