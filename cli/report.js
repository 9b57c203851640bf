import { levelOf } from '../src/plots/checks/catalogue.js';
import { changeText } from '../src/plots/formats/import/changeText.js';
import { placeText } from '../src/plots/geometry/coordinates.js';
import { describe } from '../src/plots/messages.js';
import { roundHectares } from '../src/plots/units.js';
import { excerpt } from '../src/plots/words.js';
import { questionLines } from './questionLines.js';
import { quoted } from './readingChoices.js';
import { counted } from './terminal.js';

const ROWS_SHOWN = 3;
const LABELS = ['refused', 'error', 'warning', 'duplicate', 'deleted'];
const WORDS = {
  geometry: (type) => ({ point: 'point', polygon: 'boundary' }[type] ?? 'not mapped'),
  commodity: String,
  unit: String,
  number: String,
  date: String,
  area: (hectares) => `${roundHectares(hectares)} ha`,
  moved: (metres) => `point moves ${metres} m`,
};
const STAYS = {
  app: 'changed in the register since the export',
  both: 'changed in both since the export (see --prefer-file)',
  merged: 'the merged farm has a value already',
  boundary: 'a point does not replace a boundary (see --points-replace-boundaries)',
};
// What each option would do for the rows that it concerns.
const OFFERS = {
  keepRefused: (count) => `${counted(count, 'row')} can be kept to be mapped or measured (see --keep-refused)`,
  rowsAreCorners: (count) => `${counted(count, 'plot')} may be given as one row per corner (see --rows-are-corners)`,
  restoreDeleted: (count) => `${counted(count, 'farm')} deleted since the export can be added again (see --restore-deleted)`,
};

const placeOf = (table, { row, name }) => `${table.format === 'csv' ? 'Row' : 'Feature'} ${row}${name ? `, ${excerpt(name)}` : ''}`;

const labelOf = (row, finding) => {
  if (LABELS.includes(row.status)) return row.status;
  // A farm that is kept has its refusal as an error.
  return row.farm && levelOf(finding.code) === 'refused' ? 'error' : levelOf(finding.code);
};

/** A heading for the row, and a line for each finding. */
export const rowLines = (table, row, findings, label) => [
  placeOf(table, row),
  ...findings.map((finding) => (
    `  ${row.status === 'duplicate' || !label ? labelOf(row, finding) : label}: ${describe(finding)} [${finding.code}]`
  )),
];

/** A title over a few of `items`, or with `all` over each. Only those shown are worded. */
function section(title, items, lineOf, { all }) {
  if (items.length === 0) return [];
  const shown = all ? items : items.slice(0, ROWS_SHOWN);
  const more = items.length - shown.length;
  return [title, ...shown.map((item) => `  ${lineOf(item)}`), ...(more > 0 ? [`  and ${more} more (see --all)`] : [])];
}

/** Each kind of finding with its count and a few rows, the gravest first. */
export function findingLines({ table, preview }, options) {
  if (options.all) {
    return preview.rows.filter((row) => row.findings.length > 0).flatMap((row) => (
      rowLines(table, row, row.findings)
    ));
  }
  const kinds = new Map();
  preview.rows.forEach((row) => row.findings.forEach((finding) => {
    if (!kinds.has(finding.code)) kinds.set(finding.code, []);
    const items = kinds.get(finding.code);
    if (items.at(-1)?.row !== row) items.push({ row, finding });
  }));
  const rankOf = ([{ row, finding }]) => LABELS.indexOf(labelOf(row, finding));
  return Array.from(kinds.values())
    .sort((one, other) => rankOf(one) - rankOf(other) || other.length - one.length)
    .flatMap((items) => section(
      `${items[0].finding.code}: ${counted(items.length, 'row')}`,
      items,
      ({ row, finding }) => `${placeOf(table, row)}: ${labelOf(row, finding)}: ${describe(finding)}`,
      options,
    ));
}

export const changesOf = ({ changes, before, farm }) => changes.map((field) => (
  { field: field.column, change: changeText(field, before, farm, WORDS) }
));

/** What the file does to the register, and which of its lines are no plots. */
export function updateLines({ table, preview }, { all }) {
  const { rows, absent, skipped } = preview;
  const updates = rows.filter(({ status }) => status === 'update');
  const staying = rows.filter(({ stays }) => stays?.length > 0);
  const changeLine = (row) => changesOf(row).map(({ field, change }) => `${field} ${change}`).join('; ');
  const stayLine = ({ stays }) => stays.map(({ field, reason }) => `${field.column} stays: ${STAYS[reason]}`).join('; ');
  const nameOf = ({ plotId, farmerName }) => [plotId, farmerName].filter(Boolean).join(', ');
  const skipLine = ({ row, reason, text }) => `Row ${row}: ${describe({ code: 'line-skipped', variant: reason })} ${excerpt(text)}`;
  return [
    ...section(`updated: ${counted(updates.length, 'row')}`, updates, (row) => `${placeOf(table, row)}: ${changeLine(row)}`, { all }),
    ...section(`not taken over: ${counted(staying.length, 'row')}`, staying, (row) => `${placeOf(table, row)}: ${stayLine(row)}`, { all }),
    ...section(`not in the file, and kept: ${counted(absent.length, 'plot')}`, absent, nameOf, { all }),
    ...section(`skipped: ${counted(skipped.length, 'line')}`, skipped, skipLine, { all }),
  ];
}

function summaryLine({ counts, rows }, into) {
  return `${counted(rows.length, 'row')}: ${[
    `${counts.valid} valid (${counts.needFixing} with errors, ${counts.warned} with warnings)`,
    into && `${counts.update} updated (${counts.newErrors} into errors), ${counts.unchanged} unchanged`,
    `${counts.invalid} invalid, ${counts.duplicate} duplicate`,
    counts.deleted > 0 && `${counts.deleted} deleted since`,
  ].filter(Boolean).join(', ')}`;
}

/** What the file was taken to mean, so that a wrong reading shows, and the sum of it. */
export function closingLines({ table, choices, preview }) {
  const { centre, concerns, ownColumns } = preview;
  const own = new Set(ownColumns.map(({ column }) => column));
  const matched = Object.entries(choices.columns)
    .filter(([, column]) => column !== undefined && !own.has(column))
    .map(([field, column]) => (table.headers[column] === field ? field : `${field}="${table.headers[column]}"`));
  const headersOf = (test) => quoted(ownColumns.filter(test).map(({ header }) => header));
  const kept = headersOf(({ isKept }) => isKept);
  const unkept = headersOf(({ isKept, problem }) => !isKept && !problem);
  return [
    `Columns: ${matched.join(', ')}`,
    kept && `Own columns: ${kept}`,
    unkept && `Columns not kept: ${unkept} (see --keep-columns)`,
    ...ownColumns.filter(({ problem }) => problem).map(({ header, problem }) => `Column "${header}": ${describe(problem)}`),
    concerns.unit > 0 && `${counted(concerns.unit, 'size')} without a unit read as ${choices.unit ?? 'ha'} (see --unit)`,
    concerns.unitOfUpdates > 0
      && `${counted(concerns.unitOfUpdates, 'new size')} without a unit read as ${choices.unit ?? 'in the register'} (see --unit)`,
    ...Object.entries(OFFERS).map(([option, offer]) => (
      concerns[option] > 0 && !choices[option] && offer(concerns[option])
    )),
    ...questionLines(preview, choices),
    centre && `The plots lie around latitude, longitude ${placeText(centre)} (see --swap-axes)`,
    summaryLine(preview, choices.into),
  ].filter(Boolean);
}
