import { writeFile } from 'node:fs/promises';

import { type BrowserContext, test as base } from '@playwright/test';

import type { Locale } from '@/store/api';
import type { Formatter } from '@/utils/formatter';

import { ApiClient } from './api-client';
import { AppDriver } from './app-driver';
import { startTestServer, type TestServer } from './test-server';
import { getFormatter, getTranslate, type Translate } from './translator';

export interface TestOptions {
  language: Locale;
  /**
   * `shared` is the worker's seeded server, on which a test uses only users and properties that it
   * creates. `empty` and `seeded` are private to the test, which may move their clock.
   */
  serverMode: 'shared' | 'empty' | 'seeded';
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

interface WorkerFixtures {
  getSharedServer: () => Promise<TestServer>;
}

function collectPageErrors(context: BrowserContext): Error[] {
  const errors: Error[] = [];
  context.on('weberror', (event) => errors.push(event.error()));
  return errors;
}

export const { expect } = base;

export const test = base.extend<TestOptions & TestFixtures, WorkerFixtures>({
  language: ['en', { option: true }],
  serverMode: ['shared', { option: true }],
  locale: ({ language }, provide) => provide(language),
  t: ({ language }, provide) => provide(getTranslate(language)),
  format: ({ language }, provide) => provide(getFormatter(language)),

  getSharedServer: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
    async ({}, provide) => {
      let server: TestServer | undefined;
      await provide(async () => (server ??= await startTestServer({ isSeeded: true })));
      await server?.stop();
    },
    { scope: 'worker' },
  ],

  server: async ({ serverMode, getSharedServer }, provide, testInfo) => {
    const isShared = serverMode === 'shared';
    const server = await (isShared
      ? getSharedServer()
      : startTestServer({ isSeeded: serverMode === 'seeded' }));
    await provide(server);
    if (testInfo.status !== testInfo.expectedStatus) {
      await writeFile(testInfo.outputPath('server.log'), server.getLog());
    }
    if (!isShared) {
      await server.stop();
    }
  },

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
