import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { Page } from '@playwright/test';

import type { AppDriver } from '../support/app-driver';
import { expect, test } from '../support/fixtures';
import { disconnectServer, failRequests, restoreRequests, stallRequests } from '../support/network';
import { REPOSITORY_ROOT } from '../support/paths';
import { getTranslate } from '../support/translator';
import { listSeriousViolations, listSmallTargets } from './accessibility';
import { setFontScale } from './font-scale';
import { SMALL_PHONE } from './viewports';

const LARGE_FONT_SCALE = 1.3;

/** Takes screenshots until two in a row are equal, so that photos have faded in and sheets rest. */
async function takeStableScreenshot(page: Page): Promise<Buffer> {
  await page.waitForFunction(() =>
    Array.from(document.images).every((image) => {
      // A lazy image outside the viewport would never load.
      image.loading = 'eager';
      return image.complete;
    }),
  );
  let latest = await page.screenshot({ animations: 'disabled' });
  await expect(async () => {
    const previous = latest;
    latest = await page.screenshot({ animations: 'disabled' });
    expect(latest.equals(previous), 'the page is still changing').toBe(true);
  }).toPass({ intervals: [100], timeout: 20_000 });
  return latest;
}

async function saveScreenshot(page: Page, directoryName: string, name: string): Promise<void> {
  const outputDirectory = path.join(REPOSITORY_ROOT, 'screenshots', directoryName);
  await mkdir(outputDirectory, { recursive: true });
  await writeFile(path.join(outputDirectory, `${name}.png`), await takeStableScreenshot(page));
}

/**
 * Writes `screenshots/<project>/<name>.png`, and fails the test on a small touch target. The small
 * phone adds a capture with large text, and the large phone, which shows more, adds the axe check.
 */
export async function captureScreen({ page }: AppDriver, name: string): Promise<void> {
  const projectName = test.info().project.name;
  await saveScreenshot(page, projectName, name);
  expect.soft(await listSmallTargets(page), `small touch targets on ${name}`).toEqual([]);

  if (page.viewportSize()?.width === SMALL_PHONE.width) {
    await setFontScale(page, LARGE_FONT_SCALE);
    await saveScreenshot(page, `${projectName}-large-text`, name);
    await setFontScale(page, 1);
  } else {
    expect.soft(await listSeriousViolations(page), `axe findings on ${name}`).toEqual([]);
  }
}

interface QueryStateOptions {
  /** Matches the API path of the screen's main query, without `/v1`. */
  pathPattern: RegExp;
  /** Launches the app at the screen. */
  openScreen: () => Promise<void>;
}

/** Captures `<name>-loading`, `<name>-error` and `<name>-offline`, each with nothing cached. */
export async function captureQueryStates(
  app: AppDriver,
  name: string,
  { pathPattern, openScreen }: QueryStateOptions,
): Promise<void> {
  const t = getTranslate(app.locale);
  const states = [
    {
      suffix: 'loading',
      interceptRequests: () => stallRequests(app, pathPattern),
      indicator: app.page.getByRole('progressbar', { name: t('states.loading') }),
    },
    {
      suffix: 'error',
      interceptRequests: () => failRequests(app, pathPattern),
      indicator: app.getButton(t('actions.retry')),
    },
    {
      suffix: 'offline',
      interceptRequests: () => disconnectServer(app),
      indicator: app.getText(t('offline.emptyTitle')),
    },
  ];
  for (const { suffix, interceptRequests, indicator } of states) {
    await interceptRequests();
    await openScreen();
    await expect(indicator.first()).toBeVisible();
    await captureScreen(app, `${name}-${suffix}`);
    await restoreRequests(app);
  }
}
