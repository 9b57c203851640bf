import { homedir } from 'node:os';
import { join } from 'node:path';

import { Argument, InvalidArgumentError, Option } from 'commander';

// A browser keeps its farms per address, so this never changes and never falls back to another.
const DEFAULT_PORT = 4780;

const dataOption = () => new Option('--data <dir>', 'folder of the SQLite database, unless DATABASE_URL names a PostgreSQL one')
  .default(join(homedir(), '.farmtrace'), '~/.farmtrace');

const readPort = (text) => {
  if (!/^\d+$/.test(text) || Number(text) > 65535) throw new InvalidArgumentError('It must be a number from 0 to 65535.');
  return Number(text);
};

const readQuota = (text) => {
  if (!/^[1-9]\d*$/.test(text)) throw new InvalidArgumentError('It must be a whole number of MB, 1 or more.');
  return Number(text);
};

// The server's libraries load only when one of its commands runs, so that `check` starts fast.
const run = (name) => async (...args) => {
  const actions = await import('./serveActions.js');
  await actions[name](...args);
};

export const addServeCommands = (program) => {
  program.command('serve')
    .description('serve the browser app, sign-in, backup and map tiles')
    .option('--port <n>', 'port to listen on', readPort, DEFAULT_PORT)
    .addOption(dataOption())
    .option('--host <address>', 'address to listen on; off loopback it needs --cert or --behind-proxy', '127.0.0.1')
    .option('--cert <file>', 'TLS certificate chain (PEM)')
    .option('--key <file>', 'its private key (PEM)')
    .option('--behind-proxy', 'one proxy in front ends TLS and sets X-Forwarded-For')
    .option('--tiles <file>', 'raster MBTiles file for the map')
    .option('--quota <MB>', 'the most that one account may store', readQuota)
    .option('--app <dir>', 'another build of the browser app')
    .action(run('serve'));

  const users = program.command('users').description('manage the server\'s accounts');
  users.command('add <email>')
    .description('add an account; the password is asked for, or read from standard input')
    .option('--name <text>', 'the name that the app shows')
    .addOption(dataOption())
    .action(run('addUser'));
  users.command('reset-password <email>')
    .description('set a new password, and sign the account out everywhere')
    .addOption(dataOption())
    .action(run('resetUserPassword'));
  users.command('sign-up')
    .description('let anyone who reaches the server create an account, or nobody')
    .addArgument(new Argument('<action>').choices(['open', 'close']))
    .addOption(dataOption())
    .action(run('switchSignUp'));
};
