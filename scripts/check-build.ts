/** Verifies that the output of `npm run build` has no development code and meets the size limit. */
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const MAX_BUNDLE_BYTES = 7_000_000;
const SERVER_BINARY = 'server/bin/areesh';
const DEVELOPMENT_SOURCE = /^\/?(dev|e2e|scripts|test)\//;
const DEVELOPMENT_SERVER_STRINGS = [
  'areesh/server/dev',
  'areesh/server/test',
  '/dev/sms',
  '/dev/clock',
  '4242424242424242',
];

function findBundlePath(platform: string): string {
  const directory = path.join('dist/_expo/static/js', platform);
  const fileName = readdirSync(directory).find((name) => name.endsWith('.hbc'));
  if (!fileName) {
    throw new Error(`no Hermes bundle in ${directory}`);
  }
  return path.join(directory, fileName);
}

function checkBundle(platform: string): string[] {
  const bundlePath = findBundlePath(platform);
  const byteCount = statSync(bundlePath).size;
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as {
    sources: string[];
  };
  console.log(`${platform} bundle: ${byteCount} bytes, ${sources.length} modules`);

  const violations = sources
    .filter((source) => DEVELOPMENT_SOURCE.test(source))
    .map((source) => `${platform} bundle contains ${source}`);
  // The pattern above would match nothing if Metro changed the form of its source paths.
  if (!sources.includes('/src/app.tsx')) {
    violations.push(`${platform} source map does not list /src/app.tsx`);
  }
  if (byteCount > MAX_BUNDLE_BYTES) {
    violations.push(`${platform} bundle size ${byteCount} exceeds ${MAX_BUNDLE_BYTES} bytes`);
  }
  return violations;
}

function checkServerBinary(): string[] {
  const binary = readFileSync(SERVER_BINARY);
  console.log(`server binary: ${binary.length} bytes`);
  return DEVELOPMENT_SERVER_STRINGS.filter((text) => binary.includes(text)).map(
    (text) => `${SERVER_BINARY} contains "${text}"`,
  );
}

const violations = [...checkBundle('ios'), ...checkBundle('android'), ...checkServerBinary()];
if (violations.length > 0) {
  console.error(violations.join('\n'));
  process.exitCode = 1;
}
