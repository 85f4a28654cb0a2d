import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { promisify } from 'node:util';

import sirv from 'sirv';

import { REPOSITORY_ROOT, SERVER_BINARY } from './paths';
import {
  deleteNamespace,
  generateNamespace,
  getMediaDirectory,
  getTemplateNamespace,
  SERVER_MODES,
} from './test-storage';

const runCommand = promisify(execFile);

async function buildServer(): Promise<void> {
  await runCommand('go', ['-C', 'server', 'build', '-o', SERVER_BINARY, './dev'], {
    cwd: REPOSITORY_ROOT,
  });
}

/** Exports into a directory of its own, so that concurrent runs do not overwrite each other. */
async function exportPreview(): Promise<string> {
  const projectRoot = path.join(REPOSITORY_ROOT, 'dev');
  await mkdir(path.join(projectRoot, 'dist'), { recursive: true });
  const outputDirectory = await mkdtemp(path.join(projectRoot, 'dist', 'e2e-'));
  await runCommand('npx', ['expo', 'export', '-p', 'web', '--output-dir', outputDirectory], {
    cwd: projectRoot,
    env: { ...process.env, EXPO_OFFLINE: '1' },
  });
  return outputDirectory;
}

/** Sets E2E_PREVIEW_URL, and resolves to the function that stops and deletes the preview. */
async function servePreview(): Promise<() => Promise<void>> {
  const previewDirectory = await exportPreview();
  const previewServer = createServer(sirv(previewDirectory, { single: true }));
  await once(previewServer.listen(0, '127.0.0.1'), 'listening');
  const { port } = previewServer.address() as AddressInfo;
  process.env.E2E_PREVIEW_URL = `http://127.0.0.1:${port}`;

  return async () => {
    previewServer.close();
    await rm(previewDirectory, { recursive: true });
  };
}

/** Builds the dev server and serves the preview, unless E2E_PREVIEW_URL names a running one. */
export default async function setUpTestRun(): Promise<() => Promise<void>> {
  process.env.E2E_RUN_NAMESPACE = generateNamespace();
  const [stopPreview] = await Promise.all([
    process.env.E2E_PREVIEW_URL ? undefined : servePreview(),
    buildServer(),
    mkdir(getMediaDirectory()),
  ]);

  return async () => {
    await stopPreview?.();
    await Promise.all(SERVER_MODES.map((mode) => deleteNamespace(getTemplateNamespace(mode))));
    await rm(getMediaDirectory(), { recursive: true });
  };
}
