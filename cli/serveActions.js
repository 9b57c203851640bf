import { fileURLToPath } from 'node:url';

import { createAccount, resetPassword } from '../server/auth/accounts.js';
import { describeDatabase, openDatabase } from '../server/database/open.js';
import { setSignUpOpen } from '../server/queries/settings.js';
import { startServer } from '../server/start.js';
import { readPassword } from './readPassword.js';

const BUILT_APP = fileURLToPath(new URL('../dist', import.meta.url));

const databaseOf = ({ data }) => ({ dataDir: data, databaseUrl: process.env.DATABASE_URL });

export const serve = async (options) => {
  const database = databaseOf(options);
  const server = await startServer({
    ...database,
    port: options.port,
    host: options.host,
    certFile: options.cert,
    keyFile: options.key,
    behindProxy: options.behindProxy,
    tilesFile: options.tiles,
    quotaMb: options.quota,
    appDir: options.app ?? BUILT_APP,
  });
  process.once('SIGINT', server.close).once('SIGTERM', server.close);
  console.log(`FarmTrace is at ${server.url}\nBackups are kept in ${describeDatabase(database)}`);
  if (!server.signUpOpen) console.log('Sign-up is closed. Use "farmtrace users add", or "farmtrace users sign-up open".');
};

// Each names the database that it changed: with another --data it would not be the server's.
const changeDatabase = async (options, change) => {
  const database = databaseOf(options);
  const db = await openDatabase(database);
  try {
    console.log(`${await change(db)} (${describeDatabase(database)})`);
  } finally {
    await db.destroy();
  }
};

export const addUser = (email, options) => changeDatabase(options, async (db) => {
  const user = await createAccount(db, { email, displayName: options.name, password: await readPassword() });
  return `Added ${user.email}`;
});

export const resetUserPassword = (email, options) => changeDatabase(options, async (db) => {
  await resetPassword(db, { email, password: await readPassword() });
  return `${email} has a new password and is signed out everywhere`;
});

export const switchSignUp = (action, options) => changeDatabase(options, async (db) => {
  await setSignUpOpen(db, action === 'open');
  return `Sign-up is ${action === 'open' ? 'open' : 'closed'}`;
});
