import { type PermissionName, storageKeys } from '@dev/storage-keys';
import type { Locator, Page } from '@playwright/test';

import type { RootStackParamList } from '@/navigation/types';
import type { Locale, Session } from '@/store/api';

type RouteName = keyof RootStackParamList;

/** A route name followed by its parameters. */
export type Route = {
  [Name in RouteName]: undefined extends RootStackParamList[Name]
    ? [name: Name, params?: RootStackParamList[Name]]
    : [name: Name, params: RootStackParamList[Name]];
}[RouteName];

interface LaunchOptions {
  session?: Session;
  route?: Route;
  /** Starts at Welcome. */
  isFirstLaunch?: boolean;
  deniedPermission?: PermissionName;
}

/** redux-persist stores each field of a slice as its own JSON string. */
function serializeSlice(slice: object): string {
  const fields = Object.entries(slice).map(([name, value]) => [name, JSON.stringify(value)]);
  return JSON.stringify(Object.fromEntries(fields));
}

/** One phone: the browser preview in its own browser context. */
export class AppDriver {
  constructor(
    readonly page: Page,
    readonly serverUrl: string,
    readonly locale: Locale,
  ) {}

  /** Starts the app as a new installation, in the state that `options` describes. */
  async launch(options: LaunchOptions = {}): Promise<void> {
    const { session, route, isFirstLaunch = false, deniedPermission } = options;
    const storage = {
      [storageKeys.apiUrl]: this.serverUrl,
      [storageKeys.direction]: this.locale === 'ar' ? 'rtl' : 'ltr',
      'persist:preferences': serializeSlice({
        locale: this.locale,
        hasSeenWelcome: !isFirstLaunch,
      }),
      ...(session && {
        [storageKeys.token]: session.token,
        'persist:session': serializeSlice({ user: session.user, lastUserId: session.user.id }),
      }),
      ...(deniedPermission && { [storageKeys.permission[deniedPermission]]: 'denied' }),
    };
    // The script runs after the previous app has unloaded and before the new one reads its storage.
    const storageScript = await this.page.addInitScript((entries) => {
      localStorage.clear();
      Object.assign(localStorage, entries);
    }, storage);
    await this.page.goto(new URL(process.env.E2E_PREVIEW_URL ?? '').origin);
    await storageScript.dispose();
    await this.waitUntilReady();
    if (route) {
      await this.navigate(...route);
    }
  }

  /** Reloads the app and keeps its storage. */
  async restart(): Promise<void> {
    await this.page.goto(new URL(this.page.url()).origin);
    await this.waitUntilReady();
  }

  async navigate(...route: Route): Promise<void> {
    await this.page.evaluate(`navigationRef.navigate(...${JSON.stringify(route)})`);
  }

  /** Matches the whole accessible name. Screens below the top one are ignored. */
  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  getHeading(name: string | RegExp): Locator {
    return this.page.getByRole('heading', { name, exact: true });
  }

  getTextField(name: string | RegExp): Locator {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  getText(text: string | RegExp): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  private async waitUntilReady(): Promise<void> {
    await this.page.waitForFunction('globalThis.navigationRef?.isReady()');
  }
}
