#!/usr/bin/env node
import { readFileSync } from 'node:fs';
import { Command, CommanderError } from 'commander';
import { addFileCommands } from './fileCommands.js';
import { addServeCommands } from './serveCommands.js';
import { EXIT_UNUSABLE, printable } from './terminal.js';

const { version } = JSON.parse(readFileSync(new URL('../package.json', import.meta.url), 'utf8'));

function fail(error) {
  console.error(`farmtrace: ${printable(error.message)}`);
  process.exitCode = EXIT_UNUSABLE;
}

// A reader such as `head` may close the pipe early, which changes nothing about the result.
process.stdout.on('error', (error) => error.code === 'EPIPE' || fail(error));

const program = new Command('farmtrace')
  .description('Check and convert farm plots for the EU Deforestation Regulation.')
  .version(version)
  .exitOverride();
addFileCommands(program);
addServeCommands(program);

try {
  await program.parseAsync();
} catch (error) {
  // Commander has printed its own message.
  if (error instanceof CommanderError) process.exitCode = error.exitCode === 0 ? 0 : EXIT_UNUSABLE;
  else fail(error);
}
