/** Starts the dev server, Metro for a phone's development build, and the browser preview. */
import concurrently from 'concurrently';
import waitOn from 'wait-on';

import {
  checkGoInstalled,
  checkPortAvailable,
  checkServiceReachable,
  PrerequisiteError,
} from './prerequisites';
import { DATABASE_URL, REDIS_URL } from './service-urls';

const HTTP_ADDRESS = process.env.HTTP_ADDRESS || '127.0.0.1:8080';
const PUBLIC_URL = process.env.PUBLIC_URL || `http://${HTTP_ADDRESS}`;
const METRO_PORT = Number(process.env.METRO_PORT || 8081);
const PREVIEW_PORT = Number(process.env.PREVIEW_PORT || 8082);

async function checkPrerequisites(): Promise<void> {
  checkGoInstalled();
  await checkServiceReachable({
    name: 'PostgreSQL',
    variableName: 'DATABASE_URL',
    url: DATABASE_URL,
    defaultPort: 5432,
  });
  await checkServiceReachable({
    name: 'Redis',
    variableName: 'REDIS_URL',
    url: REDIS_URL,
    defaultPort: 6379,
  });
  await checkPortAvailable(Number(HTTP_ADDRESS.split(':').at(-1)), 'HTTP_ADDRESS');
  await checkPortAvailable(METRO_PORT, 'METRO_PORT');
  await checkPortAvailable(PREVIEW_PORT, 'PREVIEW_PORT');
}

async function printUrlsWhenReady(): Promise<void> {
  await waitOn({
    resources: [`http-get://${HTTP_ADDRESS}/readyz`, `tcp:localhost:${PREVIEW_PORT}`],
    simultaneous: 1,
  });
  console.log(`
Areesh is running. Press Ctrl+C to stop it.

  Browser preview   http://localhost:${PREVIEW_PORT}
  Metro for phones  http://localhost:${METRO_PORT}
  API               ${PUBLIC_URL}/v1

  Sign in with a test login above or any Omani mobile number. The code is printed here.
  Card 4242 4242 4242 4242 is authorised, and 4000 0000 0000 0002 is refused.
`);
}

/** Resolves to the exit code. When one process exits, the others are stopped. */
async function runProcesses(): Promise<number> {
  const env = { HTTP_ADDRESS, EXPO_PUBLIC_API_URL: process.env.EXPO_PUBLIC_API_URL || PUBLIC_URL };
  const { result } = concurrently(
    [
      { name: 'server', command: 'go -C server run ./dev', env },
      { name: 'metro', command: `expo start --dev-client --port ${METRO_PORT}`, env },
      { name: 'preview', command: `expo start dev --offline --port ${PREVIEW_PORT}`, env },
    ],
    { killOthersOn: ['success', 'failure'], prefixColors: 'auto', padPrefix: true },
  );
  return result.then(
    () => 0,
    () => 1,
  );
}

async function startDevelopment(): Promise<void> {
  try {
    await checkPrerequisites();
  } catch (error) {
    console.error(error instanceof PrerequisiteError ? `error: ${error.message}` : error);
    process.exit(1);
  }
  console.log('Starting Areesh. The first start compiles the server, which takes a few minutes.');
  void printUrlsWhenReady();
  process.exit(await runProcesses());
}

void startDevelopment();
