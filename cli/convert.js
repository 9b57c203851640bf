import { randomUUID } from 'node:crypto';
import { mkdirSync, statSync, writeFileSync } from 'node:fs';
import { join, parse } from 'node:path';
import { planExport } from '../src/plots/formats/export/planExport.js';
import { describe } from '../src/plots/messages.js';
import { finish } from '../src/plots/steps.js';
import { previewFile } from './previewFile.js';
import { readingLines, rowLines, summaryLine } from './report.js';
import { counted, printLines } from './terminal.js';

const PARTS_ADVICE = {
  eu: 'A statement takes at most 1,000 producers for a commodity and 25 MB, so upload each part in a statement of its own.',
  plain: 'An import takes at most 10 MB and 20,000 rows, so import the parts one after the other.',
};

/** The site that a file stands for: its own name, less what an earlier export put round it. */
const siteNameOf = (file) => parse(file).name.replace(/^site-(.+)-\d{8}$/, '$1');

function isSameFile(path, other) {
  const [a, b] = [path, other].map((name) => statSync(name, { throwIfNoEntry: false, bigint: true }));
  return Boolean(a && b) && a.dev === b.dev && a.ino === b.ino;
}

function writeFiles(files, folder, input) {
  if (statSync(folder, { throwIfNoEntry: false })?.isDirectory() === false) {
    throw new Error(`${folder} is not a folder. Give --out a folder.`);
  }
  if (files.some((file) => isSameFile(join(folder, file.name), input))) {
    throw new Error(`The result would replace ${input} itself. Give --out another folder.`);
  }
  mkdirSync(folder, { recursive: true });
  return files.map((file) => {
    const path = join(folder, file.name);
    const verb = statSync(path, { throwIfNoEntry: false }) ? 'Replaced' : 'Wrote';
    writeFileSync(path, file.text);
    return `${verb} ${path}: ${counted(file.farmCount, 'plot')}, ${file.hectares.toFixed(2)} ha`;
  });
}

export function convert(file, options) {
  const read = previewFile(file, options);
  const { table, preview } = read;
  const farmOf = new Map(preview.rows.filter((row) => row.status === 'valid')
    .map((row) => [row, { ...row.farm, id: randomUUID() }]));
  const farms = Array.from(farmOf.values());
  const plan = finish(planExport({ format: options.to, farms, name: siteNameOf(file) }));
  if (plan.withoutCountry > 0) {
    throw new Error(`The EU file needs a country, and there is none for ${counted(plan.withoutCountry, 'plot')}. Add --country XX.`);
  }

  const reasons = new Map(plan.leftOut.map(({ farm, reason }) => [farm, [reason]]));
  const leftOut = preview.rows.flatMap((row) => {
    const findings = farmOf.has(row) ? reasons.get(farmOf.get(row)) : row.findings;
    return findings ? rowLines(table, row, findings, () => 'left out') : [];
  });
  const written = plan.files.length > 0 ? writeFiles(plan.files, options.out, file) : [];
  printLines([
    ...leftOut,
    ...readingLines(read, options),
    summaryLine(preview),
    ...written,
    ...(plan.files.some(({ parts }) => parts > 1) ? [PARTS_ADVICE[options.to] ?? PARTS_ADVICE.plain] : []),
  ]);
  if (written.length > 0) return;
  // Refused rows have set the exit code already; a file of other crops alone has not.
  const nothing = `${describe({ code: 'nothing-to-export' })}: every row was left out.`;
  if (!process.exitCode) throw new Error(nothing);
  console.error(`farmtrace: ${nothing}`);
}
