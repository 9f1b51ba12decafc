import { createHmac, randomBytes } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Settings } from './settings';

export const SECRET_FILE = 'secret';

export type Sign = (text: string) => string;

function storedSecret(path: string): string {
  const stored = existsSync(path) ? readFileSync(path, 'utf8') : '';
  if (stored) return stored;
  const secret = randomBytes(32).toString('base64url');
  writeFileSync(path, secret, { mode: 0o600, flush: true });
  return secret;
}

export function createSigner({ ASIDE_SECRET, ASIDE_DATA_DIR }: Settings): Sign {
  const secret = ASIDE_SECRET ?? storedSecret(join(ASIDE_DATA_DIR, SECRET_FILE));
  return text => createHmac('sha256', secret).update(text).digest('base64url');
}
