import { existsSync } from 'node:fs';
import path from 'node:path';

const ENV_FILE = path.join(__dirname, '..', '.env');

if (existsSync(ENV_FILE)) {
  process.loadEnvFile(ENV_FILE);
}

export const DATABASE_URL =
  process.env.DATABASE_URL || 'postgres://postgres@127.0.0.1:5432/areesh?sslmode=disable';
export const REDIS_URL = process.env.REDIS_URL || 'redis://127.0.0.1:6379';
