import { randomBytes, scrypt, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';

import { ServerProblem } from '../errors.js';
import { MIN_PASSWORD_LENGTH } from '../limits.js';

// 32 MB a hash. The cost is stored with each hash, so that a later release can raise it.
const COST = { N: 2 ** 15, r: 8, p: 3 };
const KEY_BYTES = 32;

// Keyboards differ in how they compose accents.
const deriveKey = (password, salt, cost) => promisify(scrypt)(password.normalize('NFKC'), salt, KEY_BYTES, {
  ...cost, maxmem: 256 * cost.N * cost.r,
});

export const hashPassword = async (password) => {
  if ([...password].length < MIN_PASSWORD_LENGTH) throw new ServerProblem('weak-password');
  const salt = randomBytes(16).toString('base64');
  const key = await deriveKey(password, salt, COST);
  return JSON.stringify({ scrypt: COST, salt, key: key.toString('base64') });
};

/** Without a stored hash the answer is no, after the same work, so that timing tells nothing. */
export const passwordMatches = async (password, storedHash) => {
  const stored = storedHash ? JSON.parse(storedHash) : { scrypt: COST, salt: '' };
  const key = await deriveKey(password, stored.salt, stored.scrypt);
  return Boolean(stored.key) && timingSafeEqual(key, Buffer.from(stored.key, 'base64'));
};
