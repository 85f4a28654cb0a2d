import { spawn } from 'node:child_process';
import { once } from 'node:events';

import getPort from 'get-port';
import waitOn from 'wait-on';

import { REDIS_URL } from '../../scripts/service-urls';
import { SERVER_BINARY } from './paths';
import {
  buildDatabaseUrl,
  deleteNamespace,
  generateNamespace,
  getMediaDirectory,
  getTemplateNamespace,
  runAdminSession,
  type ServerMode,
} from './test-storage';

/** Seeding takes several minutes on an overloaded machine. */
export const STARTUP_TIMEOUT_MS = 600_000;

export interface TestServer {
  url: string;
  getLog: () => string;
  stop: () => Promise<void>;
}

/** Resolves when the server is ready. It creates the database `namespace` if that is missing. */
async function spawnServer(namespace: string, shouldSeed: boolean): Promise<TestServer> {
  const address = `127.0.0.1:${await getPort({ host: '127.0.0.1' })}`;
  const url = `http://${address}`;
  const child = spawn(SERVER_BINARY, [`-seed=${shouldSeed}`], {
    env: {
      ...process.env,
      DATABASE_URL: buildDatabaseUrl(namespace),
      DATABASE_POOL_SIZE: '4',
      REDIS_URL,
      REDIS_PREFIX: namespace,
      HTTP_ADDRESS: address,
      PUBLIC_URL: url,
      MEDIA_DIRECTORY: getMediaDirectory(),
    },
  });
  let log = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (chunk: string) => (log += chunk));
  }
  const exit = once(child, 'close');

  async function stopProcess(): Promise<void> {
    child.kill('SIGKILL');
    await exit;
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
    await stopProcess();
    await deleteNamespace(namespace);
    throw new Error(`the dev server at ${url} did not start:\n${log}`, { cause });
  }
  return { url, getLog: () => log, stop: stopProcess };
}

/** Creates the database `namespace` from the template of `mode`, which the first caller builds. */
async function cloneTemplateDatabase(namespace: string, mode: ServerMode): Promise<void> {
  const templateName = getTemplateNamespace(mode);
  await runAdminSession(async (client) => {
    await client.query('SELECT pg_advisory_lock(hashtext($1))', [templateName]);
    const { rowCount } = await client.query('SELECT FROM pg_database WHERE datname = $1', [
      templateName,
    ]);
    if (rowCount === 0) {
      const templateServer = await spawnServer(templateName, mode === 'seeded');
      await templateServer.stop();
    }
    await client.query(`CREATE DATABASE ${namespace} TEMPLATE ${templateName}`);
  });
}

/** Starts the dev server with its own port, database and Redis prefix. */
export async function startTestServer(mode: ServerMode): Promise<TestServer> {
  const namespace = generateNamespace();
  await cloneTemplateDatabase(namespace, mode);
  const server = await spawnServer(namespace, false);
  return {
    ...server,
    async stop() {
      await server.stop();
      await deleteNamespace(namespace);
    },
  };
}
