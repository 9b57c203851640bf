import { readFileSync, statSync } from 'node:fs';
import { FileProblem } from '../src/plots/FileProblem.js';
import { refuseOversized } from '../src/plots/formats/table/fileSize.js';
import { openTable } from '../src/plots/formats/table/openTable.js';
import { refuseOtherFormats } from '../src/plots/formats/table/otherFormats.js';
import { finish } from '../src/plots/steps.js';

export function readText(path) {
  const stats = statSync(path, { throwIfNoEntry: false });
  if (!stats) throw new Error(`There is no such file: ${path}`);
  if (!stats.isFile()) throw new Error(`${path} is ${stats.isDirectory() ? 'a folder, ' : ''}not a file.`);
  refuseOversized(stats.size);
  const bytes = readFileSync(path);
  refuseOtherFormats(bytes);
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new FileProblem('not-utf8');
  }
}

export const readTable = (path) => finish(openTable(readText(path)));
