import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parseEnv } from 'node:util';

import type { Environment } from '../../functions/src/settings';
import { ROOT_DIRECTORY } from './script';

export const MODEL_ENV_FILE = 'dev/.env.local';

/** Returns the model endpoint variables of the developer's ignored env file. Tests never call this. */
export function readModelEnvironment(): Environment {
  const filePath = path.join(ROOT_DIRECTORY, MODEL_ENV_FILE);
  return existsSync(filePath) ? { ...parseEnv(readFileSync(filePath, 'utf8')) } : {};
}
