import { spawnSync } from 'node:child_process';
import { resolve } from 'node:path';

export const COMMAND = resolve('cli/farmtrace.js');

/** Runs the command in a folder, to its end. */
export const runIn = (folder, ...args) => spawnSync(process.execPath, [COMMAND, ...args], { cwd: folder, encoding: 'utf8' });
