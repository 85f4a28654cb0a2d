import { writeFile } from 'node:fs/promises';

import { type BrowserContext, test as base } from '@playwright/test';

import type { Locale } from '@/store/api';
import type { Formatter } from '@/utils/formatter';

import { ApiClient } from './api-client';
import { AppDriver } from './app-driver';
import { startTestServer, STARTUP_TIMEOUT_MS, type TestServer } from './test-server';
import type { ServerMode } from './test-storage';
import { getFormatter, getTranslate, type Translate } from './translator';

export interface TestOptions {
  language: Locale;
  /** Each test has a server of its own, with or without the sample data. */
  serverMode: ServerMode;
}

interface TestFixtures {
  server: TestServer;
  api: ApiClient;
  app: AppDriver;
  /** Another phone on the same server. */
  secondApp: AppDriver;
  t: Translate;
  format: Formatter;
}

function collectPageErrors(context: BrowserContext): Error[] {
  const errors: Error[] = [];
  context.on('weberror', (event) => errors.push(event.error()));
  return errors;
}

export const { expect } = base;

export const test = base.extend<TestOptions & TestFixtures>({
  language: ['en', { option: true }],
  serverMode: ['seeded', { option: true }],
  locale: ({ language }, provide) => provide(language),
  t: ({ language }, provide) => provide(getTranslate(language)),
  format: ({ language }, provide) => provide(getFormatter(language)),

  server: [
    async ({ serverMode }, provide, testInfo) => {
      const server = await startTestServer(serverMode);
      await provide(server);
      if (testInfo.status !== testInfo.expectedStatus) {
        await writeFile(testInfo.outputPath('server.log'), server.getLog());
      }
      await server.stop();
    },
    { timeout: STARTUP_TIMEOUT_MS },
  ],

  api: ({ server, language }, provide) => provide(new ApiClient(server.url, language)),

  app: async ({ server, page, language }, provide) => {
    const pageErrors = collectPageErrors(page.context());
    await provide(new AppDriver(page, server.url, language));
    expect(pageErrors, 'uncaught exceptions').toEqual([]);
  },

  secondApp: async ({ server, browser, language }, provide) => {
    const context = await browser.newContext();
    const pageErrors = collectPageErrors(context);
    await provide(new AppDriver(await context.newPage(), server.url, language));
    await context.close();
    expect(pageErrors, 'uncaught exceptions').toEqual([]);
  },
});
