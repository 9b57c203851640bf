import { mkdirSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { counted } from './terminal.js';

function isSameFile(path, other) {
  const [a, b] = [path, other].map((name) => statSync(name, { throwIfNoEntry: false, bigint: true }));
  return Boolean(a && b) && a.dev === b.dev && a.ino === b.ino;
}

export function refuseWithoutCountry(count) {
  if (count > 0) throw new Error(`The EU file needs a country, and there is none for ${counted(count, 'plot')}. Add --country XX.`);
}

/** Writes all of the files or, where one would replace any of the `inputs`, none. Returns a line for each. */
export function writeFiles(files, folder, inputs) {
  if (statSync(folder, { throwIfNoEntry: false })?.isDirectory() === false) {
    throw new Error(`${folder} is not a folder. Give --out a folder.`);
  }
  const input = inputs.find((path) => files.some((file) => isSameFile(join(folder, file.name), path)));
  if (input) throw new Error(`The result would replace ${input} itself. Give --out another folder.`);
  mkdirSync(folder, { recursive: true });
  return files.map((file) => {
    const path = join(folder, file.name);
    const verb = statSync(path, { throwIfNoEntry: false }) ? 'Replaced' : 'Wrote';
    writeFileSync(path, file.text);
    if (file.farmCount === undefined) return `${verb} ${path}`;
    return `${verb} ${path}: ${counted(file.farmCount, 'plot')}, ${file.hectares.toFixed(2)} ha`;
  });
}
