import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createClient } from '@redis/client';
import getPort from 'get-port';
import { Client } from 'pg';
import waitOn from 'wait-on';

import { DATABASE_URL, REDIS_URL } from '../../scripts/service-urls';
import { SERVER_BINARY } from './paths';

const STARTUP_TIMEOUT_MS = 100_000;

export interface TestServer {
  url: string;
  getLog: () => string;
  stop: () => Promise<void>;
}

function buildDatabaseUrl(databaseName: string): string {
  const url = new URL(DATABASE_URL);
  url.pathname = databaseName;
  return url.href;
}

async function dropDatabase(databaseName: string): Promise<void> {
  const client = new Client(buildDatabaseUrl('postgres'));
  await client.connect();
  await client.query(`DROP DATABASE IF EXISTS ${databaseName} WITH (FORCE)`);
  await client.end();
}

async function deleteRedisKeys(prefix: string): Promise<void> {
  const client = await createClient({ url: REDIS_URL }).connect();
  // asynq puts the prefix in the middle of its keys.
  const keys = await client.keys(`*${prefix}*`);
  await Promise.all(keys.map((key) => client.del(key)));
  await client.close();
}

/** Starts the dev server with its own port, database, Redis prefix and media directory. */
export async function startTestServer({ isSeeded }: { isSeeded: boolean }): Promise<TestServer> {
  const namespace = `areesh_e2e_${randomBytes(6).toString('hex')}`;
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), namespace));
  const address = `127.0.0.1:${await getPort({ host: '127.0.0.1' })}`;
  const url = `http://${address}`;

  const child = spawn(SERVER_BINARY, [`-seed=${isSeeded}`], {
    env: {
      ...process.env,
      DATABASE_URL: buildDatabaseUrl(namespace),
      DATABASE_POOL_SIZE: '4',
      REDIS_URL,
      REDIS_PREFIX: namespace,
      HTTP_ADDRESS: address,
      PUBLIC_URL: url,
      MEDIA_DIRECTORY: mediaDirectory,
    },
  });
  let log = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (chunk: string) => (log += chunk));
  }
  const exit = once(child, 'close');

  async function stop(): Promise<void> {
    child.kill('SIGKILL');
    await exit;
    await Promise.all([
      dropDatabase(namespace),
      deleteRedisKeys(namespace),
      rm(mediaDirectory, { recursive: true }),
    ]);
  }

  try {
    await Promise.race([
      waitOn({
        resources: [`http-get://${address}/readyz`],
        interval: 100,
        window: 0,
        simultaneous: 1,
        timeout: STARTUP_TIMEOUT_MS,
      }),
      exit.then(() => Promise.reject(new Error(`exit code ${child.exitCode}`))),
    ]);
  } catch (cause) {
    await stop();
    throw new Error(`the dev server at ${url} did not start:\n${log}`, { cause });
  }
  return { url, getLog: () => log, stop };
}
