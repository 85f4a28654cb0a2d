import path from 'node:path';

import { defineConfig } from '@playwright/test';

import baseConfig from '../playwright.config';
import type { TestOptions } from '../support/fixtures';
import { REPOSITORY_ROOT } from '../support/paths';
import { LARGE_PHONE, SMALL_PHONE } from './viewports';

const LANGUAGES = ['ar', 'en'] as const;

export default defineConfig<TestOptions>({
  ...baseConfig,
  testDir: __dirname,
  testIgnore: [],
  outputDir: path.join(REPOSITORY_ROOT, 'test-results', 'screenshots'),
  projects: LANGUAGES.flatMap((language) =>
    [SMALL_PHONE, LARGE_PHONE].map((viewport) => ({
      name: `${language}-${viewport.width}`,
      use: { language, viewport, deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE ?? 1) },
    })),
  ),
});
