import { once } from 'node:events';
import { connect, createServer } from 'node:net';

import which from 'which';

/** A missing prerequisite, whose message is the whole report: print it without a stack trace. */
export class PrerequisiteError extends Error {}

export function checkGoInstalled(): void {
  if (!which.sync('go', { nothrow: true })) {
    throw new PrerequisiteError('Go is not on PATH: install Go 1.26 or later.');
  }
}

interface Service {
  name: string;
  variableName: string;
  url: string;
  defaultPort: number;
}

export async function checkServiceReachable(service: Service): Promise<void> {
  const { name, variableName, url, defaultPort } = service;
  if (!URL.canParse(url)) {
    throw new PrerequisiteError(`${variableName} is not a valid ${name} URL.`);
  }
  const { hostname, port } = new URL(url);
  const address = { host: hostname || 'localhost', port: Number(port) || defaultPort };
  const socket = connect(address);
  try {
    await once(socket, 'connect', { signal: AbortSignal.timeout(5_000) });
  } catch {
    throw new PrerequisiteError(
      `${name} is not reachable at ${address.host}:${address.port}: start it or set ${variableName}.`,
    );
  } finally {
    socket.destroy();
  }
}

export async function checkPortAvailable(port: number, variableName: string): Promise<void> {
  const server = createServer();
  try {
    await once(server.listen(port), 'listening');
  } catch {
    throw new PrerequisiteError(
      `Port ${port} is not available: stop the process that uses it or set ${variableName}.`,
    );
  } finally {
    server.close();
  }
}
