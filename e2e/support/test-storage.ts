import { randomBytes } from 'node:crypto';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createClient } from '@redis/client';
import { Client } from 'pg';

import { DATABASE_URL, REDIS_URL } from '../../scripts/service-urls';

export const SERVER_MODES = ['empty', 'seeded'] as const;

export type ServerMode = (typeof SERVER_MODES)[number];

/** A namespace is the name of a database and the prefix of its server's Redis keys. */
export function generateNamespace(): string {
  return `areesh_e2e_${randomBytes(6).toString('hex')}`;
}

/** Returns the namespace that global setup generated. */
function getRunNamespace(): string {
  return process.env.E2E_RUN_NAMESPACE as string;
}

export function getTemplateNamespace(mode: ServerMode): string {
  return `${getRunNamespace()}_${mode}`;
}

/** The servers of a run share this directory, because each seeded database refers to its files. */
export function getMediaDirectory(): string {
  return path.join(tmpdir(), getRunNamespace());
}

export function buildDatabaseUrl(databaseName: string): string {
  const url = new URL(DATABASE_URL);
  url.pathname = databaseName;
  return url.href;
}

/** Calls `runQueries` with a connection to the maintenance database. */
export async function runAdminSession(
  runQueries: (client: Client) => Promise<unknown>,
): Promise<void> {
  const client = new Client(buildDatabaseUrl('postgres'));
  await client.connect();
  try {
    await runQueries(client);
  } finally {
    await client.end();
  }
}

export async function deleteNamespace(namespace: string): Promise<void> {
  await runAdminSession((client) =>
    client.query(`DROP DATABASE IF EXISTS ${namespace} WITH (FORCE)`),
  );
  const redis = await createClient({ url: REDIS_URL }).connect();
  // asynq puts the prefix in the middle of its keys.
  const keys = await redis.keys(`*${namespace}*`);
  await Promise.all(keys.map((key) => redis.del(key)));
  await redis.close();
}
