import { createHash, randomBytes } from 'node:crypto';

import { ServerProblem } from '../errors.js';
import {
  deleteToken, findToken, insertToken, markTokenUsed,
} from '../queries/tokens.js';

const HOUR_MS = 60 * 60 * 1000;
// A collector may be out of reach for months.
const LAPSES_UNUSED_MS = 180 * 24 * HOUR_MS;

const hashOf = (token) => createHash('sha256').update(token).digest('hex');
const bearerOf = (request) => /^Bearer +(\S+)$/i.exec(request.headers.authorization)?.[1] ?? '';

export const startSession = async (db, { passwordHash, ...user }) => {
  const token = randomBytes(32).toString('base64url');
  if (!await insertToken(db, hashOf(token), { id: user.id, passwordHash })) throw new ServerProblem('wrong-credentials');
  return { token, user };
};

export const endSession = (db, request) => deleteToken(db, hashOf(bearerOf(request)));

export const signedInUserId = async (db, request) => {
  const hash = hashOf(bearerOf(request));
  const token = await findToken(db, hash);
  const unusedMs = Date.now() - Number(token?.lastUsedAt);
  if (!token || unusedMs > LAPSES_UNUSED_MS) throw new ServerProblem('unauthorized');
  // Not on every call: each write waits for the disk.
  if (Math.abs(unusedMs) > HOUR_MS) await markTokenUsed(db, hash);
  return token.userId;
};
