import path from 'node:path';

import { defineConfig } from '@playwright/test';

import baseConfig from '../playwright.config';
import type { TestOptions } from '../support/fixtures';
import { REPOSITORY_ROOT } from '../support/paths';

const LANGUAGES = ['ar', 'en'] as const;
const VIEWPORTS = [
  { width: 360, height: 640 },
  { width: 390, height: 844 },
];

export default defineConfig<TestOptions>({
  ...baseConfig,
  testDir: __dirname,
  testIgnore: [],
  outputDir: path.join(REPOSITORY_ROOT, 'test-results', 'screenshots'),
  projects: LANGUAGES.flatMap((language) =>
    VIEWPORTS.map((viewport) => ({
      name: `${language}-${viewport.width}`,
      use: { language, viewport, deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE ?? 1) },
    })),
  ),
});
