import { tokenStorage } from './token-storage';

jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    getItemAsync: jest.fn(async (key) => items.get(key) ?? null),
    setItemAsync: jest.fn(async (key, value) => items.set(key, value)),
    deleteItemAsync: jest.fn(async (key) => items.delete(key)),
  };
});
const SecureStore = jest.requireMock('expo-secure-store');

beforeEach(() => tokenStorage.writeToken('token-1'));

test('reads the written token', async () => {
  expect(await tokenStorage.readToken()).toBe('token-1');
});

test('reads no token after its deletion', async () => {
  await tokenStorage.deleteToken();

  expect(await tokenStorage.readToken()).toBeNull();
});

test('reads no token when decryption fails', async () => {
  SecureStore.getItemAsync.mockRejectedValueOnce(new Error('could not decrypt'));

  expect(await tokenStorage.readToken()).toBeNull();
});
