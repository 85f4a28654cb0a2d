import type { AppDriver } from '../support/app-driver';
import { expect } from '../support/fixtures';
import {
  deferRequestFailure,
  disconnectServer,
  restoreRequests,
  setAirplaneMode,
} from '../support/network';
import { getTranslate } from '../support/translator';
import { captureScreen } from './capture';

interface QueryStateOptions {
  /** Matches the API path of the query, without `/v1`. */
  pathPattern: RegExp;
  /** Launches the app at the screen or sheet. */
  openScreen: () => Promise<void>;
}

/** Captures `<name>-loading` and `<name>-error`, each with nothing cached. */
export async function captureLoadingAndError(
  app: AppDriver,
  name: string,
  { pathPattern, openScreen }: QueryStateOptions,
): Promise<void> {
  const t = getTranslate(app.locale);
  const skeleton = app.page.getByRole('progressbar', { name: t('states.loading') });
  const triggerFailure = await deferRequestFailure(app, pathPattern);
  await openScreen();
  await expect(skeleton.first()).toBeVisible();
  await captureScreen(app, `${name}-loading`);

  // A request that has timed out also shows a retry button, but receives no response.
  const errorResponse = app.page.waitForResponse((response) => response.status() === 500);
  triggerFailure();
  await errorResponse;
  await expect(app.getButton(t('actions.retry')).first()).toBeVisible();
  await captureScreen(app, `${name}-error`);
  await restoreRequests(app);
}

/** Captures `<name>-loading`, `<name>-error` and `<name>-offline`, each with nothing cached. */
export async function captureQueryStates(
  app: AppDriver,
  name: string,
  options: QueryStateOptions,
): Promise<void> {
  const offlineTitle = app.getText(getTranslate(app.locale)('offline.emptyTitle'));
  await captureLoadingAndError(app, name, options);

  await disconnectServer(app);
  await options.openScreen();
  await expect(offlineTitle.first()).toBeVisible();
  await captureScreen(app, `${name}-offline`);
  await restoreRequests(app);
}

/** Captures the current screen with its offline banner, and reconnects. */
export async function captureOffline(app: AppDriver, name: string): Promise<void> {
  // The screens below the current one can have a banner too.
  const banner = app.getText(getTranslate(app.locale)('offline.title')).last();
  await setAirplaneMode(app, true);
  await banner.scrollIntoViewIfNeeded();
  await captureScreen(app, name);
  await setAirplaneMode(app, false);
  await expect(banner).toBeHidden();
}
