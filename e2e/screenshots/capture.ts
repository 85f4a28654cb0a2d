import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { Page } from '@playwright/test';

import type { AppDriver } from '../support/app-driver';
import { expect, test } from '../support/fixtures';
import { REPOSITORY_ROOT } from '../support/paths';
import { listSeriousViolations, listSmallTargets } from './accessibility';
import { setFontScale } from './font-scale';
import { keepListsAtEnd } from './scroll';
import { takeStableScreenshot } from './stable-screenshot';
import { SMALL_PHONE } from './viewports';

const LARGE_FONT_SCALE = 1.3;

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
    await keepListsAtEnd(page, () => setFontScale(page, LARGE_FONT_SCALE));
    await saveScreenshot(page, `${projectName}-large-text`, name);
    await setFontScale(page, 1);
  } else {
    expect.soft(await listSeriousViolations(page), `axe findings on ${name}`).toEqual([]);
  }
}
