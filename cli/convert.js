import { surveyRegister } from '../src/plots/checks/survey.js';
import { readCountry } from '../src/plots/countries.js';
import { IMPORT_PARTS_ADVICE, planExport } from '../src/plots/formats/export/planExport.js';
import { EU_PARTS_ADVICE } from '../src/plots/formats/export/writeEu.js';
import { ownHeadersOf } from '../src/plots/formats/import/ownColumns.js';
import { describe } from '../src/plots/messages.js';
import { finish } from '../src/plots/steps.js';
import { previewFile } from './previewFile.js';
import { mergedFarms, readRegister, siteOfFile } from './register.js';
import { closingLines, rowLines, updateLines } from './report.js';
import { printLines } from './terminal.js';
import { refuseWithoutCountry, writeFiles } from './writeFiles.js';

/** The file's rows that are not written, in their order, then the register's own farms that are not. */
function leftOutLines({ table, preview }, rowOf, leftOut) {
  const reasons = new Map(leftOut.map(({ farm, reason }) => [rowOf.get(farm), [reason]]));
  const stored = new Set(rowOf.values());
  return [
    ...preview.rows.flatMap((row) => {
      const findings = stored.has(row) ? reasons.get(row) : row.findings;
      return findings ? rowLines(table, row, findings, 'left out') : [];
    }),
    ...leftOut.filter(({ farm }) => !rowOf.has(farm)).flatMap(({ farm, reason }) => [
      `Register, ${[farm.plotId, farm.farmerName].filter(Boolean).join(', ')}`,
      `  left out: ${describe(reason)} [${reason.code}]`,
    ]),
  ];
}

/** The new rows with a warning, of their own or from a comparison. */
const countWarned = (rowOf, survey) => Array.from(rowOf).filter(([farm, { status, validation }]) => (
  status === 'valid' && (validation === 'ok' ? survey.validationOf(farm.id) : validation) === 'warning'
)).length;

async function convertToLot(file, options) {
  if (options.into) throw new Error('A lot is made from one register. Merge with --into first, then use --only on the result.');
  const { convertLot } = await import('./lot.js');
  const { site, farms } = readRegister([file], options);
  const country = options.country && readCountry(options.country);
  convertLot({
    farms, siteName: site.name, options: { ...options, country }, input: file,
  });
}

function convertWhole(file, options) {
  const register = options.into && readRegister(options.into);
  const site = register?.site ?? siteOfFile(file);
  const read = previewFile(file, options, register, { compares: false });
  const { farms, rowOf } = mergedFarms(site, register?.farms ?? [], read.preview.rows);
  const survey = finish(surveyRegister(farms));
  read.preview.counts.warned = countWarned(rowOf, survey);
  const plan = finish(planExport({
    format: options.to,
    farms,
    survey,
    name: site.name,
    country: read.choices.country,
    producerNames: options.producerNames,
    delimiter: options.semicolons ? ';' : ',',
    ownHeaders: ownHeadersOf(farms),
  }));
  refuseWithoutCountry(plan.withoutCountry);

  const written = plan.files.length > 0
    ? writeFiles(plan.files, options.out, [file, ...options.into ?? []])
    : [];
  const advice = options.to === 'eu' ? EU_PARTS_ADVICE : IMPORT_PARTS_ADVICE;
  printLines([
    ...leftOutLines(read, rowOf, plan.leftOut),
    ...updateLines(read, options),
    ...closingLines(read),
    ...written,
    ...(plan.files.some(({ parts }) => parts > 1) ? [describe(advice)] : []),
  ]);
  if (written.length > 0) return;
  // Refused rows have set the exit code already; a file of other crops alone has not.
  const nothing = `${describe({ code: 'nothing-to-export' })}: every row was left out.`;
  if (!process.exitCode) throw new Error(nothing);
  console.error(`farmtrace: ${nothing}`);
}

export const convert = (file, options) => (
  (options.only === undefined ? convertWhole : convertToLot)(file, options)
);
