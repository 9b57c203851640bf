import { createHash, randomBytes } from 'node:crypto';

import { ServerProblem } from '../errors.js';
import { deleteToken, findTokenOwner, insertToken } from '../queries/tokens.js';

// Tokens do not expire: a collector may be out of reach for months.

const hashOf = (token) => createHash('sha256').update(token).digest('hex');
const bearerOf = (request) => /^Bearer +(\S+)$/i.exec(request.headers.authorization)?.[1] ?? '';

export const startSession = async (db, user) => {
  const token = randomBytes(32).toString('base64url');
  await insertToken(db, hashOf(token), user.id);
  return { token, user };
};

export const endSession = (db, request) => deleteToken(db, hashOf(bearerOf(request)));

export const signedInUserId = async (db, request) => {
  const userId = await findTokenOwner(db, hashOf(bearerOf(request)));
  if (!userId) throw new ServerProblem('unauthorized');
  return userId;
};
