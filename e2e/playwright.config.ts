import path from 'node:path';

import { defineConfig } from '@playwright/test';
import which from 'which';

import { REPOSITORY_ROOT } from './support/paths';

function findChromium(): string {
  const executablePath = process.env.CHROMIUM_PATH || which.sync('chromium', { nothrow: true });
  if (!executablePath) {
    throw new Error('chromium is not on PATH: install it or set CHROMIUM_PATH.');
  }
  return executablePath;
}

export default defineConfig({
  testDir: __dirname,
  testIgnore: ['benchmarks/**', 'screenshots/**'],
  outputDir: path.join(REPOSITORY_ROOT, 'test-results', 'e2e'),
  globalSetup: path.join(__dirname, 'support', 'global-setup.ts'),
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    timezoneId: 'Asia/Muscat',
    permissions: ['clipboard-read', 'clipboard-write'],
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-gpu',
        '--disable-quic',
        '--font-render-hinting=none',
        // Pages are too short-lived to benefit from optimising compilers or a small young generation.
        '--js-flags=--no-turbofan --no-maglev --min-semi-space-size=64 --max-semi-space-size=64',
      ],
    },
  },
});
