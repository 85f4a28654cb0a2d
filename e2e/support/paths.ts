import path from 'node:path';

export const REPOSITORY_ROOT = path.join(__dirname, '..', '..');
export const SERVER_BINARY = path.join(REPOSITORY_ROOT, 'server', 'bin', 'areesh-dev');

export const PHOTO_PATHS = ['villa', 'pool-1', 'bedroom-1', 'terrace', 'farm-2', 'living-room'].map(
  (name) => path.join(REPOSITORY_ROOT, 'server', 'dev', 'seed', 'photos', `${name}.jpg`),
);
