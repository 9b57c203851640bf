import { levelOf } from '../src/plots/checks/catalogue.js';
import { placeText } from '../src/plots/geometry/coordinates.js';
import { describe } from '../src/plots/messages.js';
import { excerpt } from '../src/plots/words.js';
import { counted } from './terminal.js';

/** A heading for the row, and a line for each finding. */
export function rowLines(table, { row, name, status }, findings, label = (finding) => levelOf(finding.code)) {
  const heading = `${table.format === 'csv' ? 'Row' : 'Feature'} ${row}${name ? `, ${excerpt(name)}` : ''}`;
  return [heading, ...findings.map((finding) => (
    `  ${status === 'duplicate' ? status : label(finding)}: ${describe(finding)} [${finding.code}]`
  ))];
}

/** What the file was taken to mean, so that a wrong reading shows. */
export function readingLines({ table, columns, preview }, options) {
  const matched = Object.entries(columns).filter(([, column]) => column !== undefined)
    .map(([field, column]) => (table.headers[column] === field ? field : `${field}="${table.headers[column]}"`));
  const { centre, rowsWithoutUnit } = preview;
  return [
    `Columns: ${matched.join(', ')}`,
    rowsWithoutUnit > 0 && `${counted(rowsWithoutUnit, 'size')} without a unit read as ${options.unit ?? 'ha'} (see --unit)`,
    centre && `The plots lie around latitude, longitude ${placeText(centre)} (see --swap-axes)`,
  ].filter(Boolean);
}

export function summaryLine({ counts, rows }) {
  const valid = `${counts.valid} valid (${counts.needFixing} with errors, ${counts.warned} with warnings)`;
  return `${counted(rows.length, 'row')}: ${valid}, ${counts.invalid} invalid, ${counts.duplicate} duplicate`;
}
