export type PermissionName = 'location' | 'photos' | 'push';

/** The localStorage entries that hold the fake device's state. Playwright sets them too. */
export const storageKeys = {
  /** Overrides `EXPO_PUBLIC_API_URL`, so that one exported preview can use many servers. */
  apiUrl: 'areesh.dev.apiUrl',
  token: 'areesh.dev.token',
  passkey: 'areesh.dev.passkey',
  /** If it is `false`, the fake phone does not support passkeys. */
  hasPasskeySupport: 'areesh.dev.hasPasskeySupport',
  /** `rtl` or `ltr`. */
  direction: 'areesh.dev.direction',
  /** Each is `granted` or `denied`. If it is absent, the first request grants it. */
  permission: {
    location: 'areesh.dev.permission.location',
    photos: 'areesh.dev.permission.photos',
    push: 'areesh.dev.permission.push',
  } satisfies Record<PermissionName, string>,
};
