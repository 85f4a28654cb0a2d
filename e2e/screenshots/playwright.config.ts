import path from 'node:path';

import { defineConfig } from '@playwright/test';

import baseConfig from '../playwright.config';
import type { TestOptions } from '../support/fixtures';
import { REPOSITORY_ROOT } from '../support/paths';
import { LARGE_PHONE, SMALL_PHONE } from './viewports';

const LANGUAGES = ['ar', 'en'] as const;
const deviceScaleFactor = Number(process.env.SCREENSHOT_SCALE ?? 1);
const launchOptions = baseConfig.use?.launchOptions;

export default defineConfig<TestOptions>({
  ...baseConfig,
  testDir: __dirname,
  testIgnore: [],
  outputDir: path.join(REPOSITORY_ROOT, 'test-results', 'screenshots'),
  use: {
    ...baseConfig.use,
    deviceScaleFactor,
    launchOptions: {
      ...launchOptions,
      // `Page.captureScreenshot` uses the scale factor of the browser and not the emulated one.
      args: [...(launchOptions?.args ?? []), `--force-device-scale-factor=${deviceScaleFactor}`],
    },
  },
  projects: LANGUAGES.flatMap((language) =>
    [SMALL_PHONE, LARGE_PHONE].map((viewport) => ({
      name: `${language}-${viewport.width}`,
      use: { language, viewport },
    })),
  ),
});
