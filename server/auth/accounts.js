import { randomUUID } from 'node:crypto';

import { ServerProblem } from '../errors.js';
import { findUser, insertUser, replacePassword } from '../queries/users.js';
import { hashPassword, passwordMatches } from './passwords.js';

const EMAIL = /^(?=.{3,254}$)[^\s@\p{C}]+@[^\s@\p{C}]+$/u;
const DISPLAY_NAME = /^[^\p{Cc}\p{Cs}]{1,254}$/u;

/** Phone keyboards add a capital and a trailing space. */
export const tidyEmail = (typed) => typed.trim().toLowerCase().normalize();

const findByTypedEmail = (db, typed) => {
  const email = tidyEmail(typed);
  return EMAIL.test(email) ? findUser(db, email) : undefined;
};

export const createAccount = async (db, typed) => {
  const email = tidyEmail(typed.email);
  if (!EMAIL.test(email)) throw new ServerProblem('bad-request', 'email must be an e-mail address');
  const displayName = typed.displayName?.trim() || email.split('@')[0];
  if (!DISPLAY_NAME.test(displayName)) throw new ServerProblem('bad-request', 'displayName must be one line of at most 254 characters');

  const user = {
    id: randomUUID(), displayName, email, passwordHash: await hashPassword(typed.password),
  };
  if (!await insertUser(db, user)) throw new ServerProblem('email-taken');
  return user;
};

export const checkCredentials = async (db, { email, password }) => {
  const user = await findByTypedEmail(db, email);
  if (!await passwordMatches(password, user?.passwordHash)) throw new ServerProblem('wrong-credentials');
  return user;
};

export const resetPassword = async (db, { email, password }) => {
  const user = await findByTypedEmail(db, email);
  if (!user) throw new ServerProblem('unknown-user', email);
  await replacePassword(db, user.id, await hashPassword(password));
};
