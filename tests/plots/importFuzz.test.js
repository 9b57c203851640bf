import fc from 'fast-check';
import { matchColumns, missingFields } from '../../src/plots/formats/table/matchColumns';
import { previewImport } from '../../src/plots/formats/import/previewImport';
import { writeRefusedRows } from '../../src/plots/formats/import/refusedRows';
import { describe as describeFinding, MESSAGES, messageKey } from '../../src/plots/messages';
import { finish } from '../../src/plots/steps';
import { tableOf } from './support/files';
import { holds } from './support/shapes';

const HEADER = 'id,farmer_name,latitude,longitude,size,size_unit,commodity,country,captured_at,accuracy,point,polygon';
const SCRAPS = [
  ',', ';', '"', '""', '\n', '\r', '\t', ' ', '(', ')', '[', ']', '{', '}', ':', '-', '.', '/', "'", '°', 'N', 'e9', '0', '1', '6.204517',
  '1,234', '999', 'ha', 'POLYGON', 'POINT', 'EMPTY', '"type"', 'null', '__proto__', 'Total', 'sep=', '2026', 'mar', '\ud800', 'é',
];
const scrap = fc.array(fc.constantFrom(...SCRAPS), { maxLength: 14 }).map((parts) => parts.join(''));

/** Either the file is refused with a cause, or each row gets a sound farm or a reason. */
function expectVerdict(text) {
  let table;
  try {
    table = tableOf(text);
  } catch (error) {
    expect(error).toMatchObject({ name: 'FileProblem', message: expect.stringContaining(' ') });
    return;
  }
  const choices = { columns: matchColumns(table).columns, numberPlots: true };
  missingFields(table, choices.columns);
  const preview = finish(previewImport(table, choices));
  finish(writeRefusedRows(table, preview, describeFinding, choices));
  preview.rows.forEach(({ farm, findings }) => {
    expect(Object.keys(MESSAGES)).toEqual(expect.arrayContaining(findings.map(messageKey)));
    if (!farm) expect(findings).not.toEqual([]);
    else expect([farm.latitude, farm.longitude, farm.declaredSize].every(Number.isFinite)).toBe(true);
  });
}

test('any text gets a verdict', () => {
  const text = fc.oneof(fc.string({ unit: 'binary' }), fc.array(scrap).map((parts) => parts.join('')));
  holds(fc.property(fc.constantFrom('', `${HEADER}\n`), text, (head, body) => expectVerdict(head + body)), 2000);
});

test('any cell gets a verdict', () => {
  const sound = ['', 'Ama', '6.204517', '-2.487631', '2', '', 'cocoa', '', '', '', '', ''];
  holds(fc.property(fc.nat(sound.length - 1), scrap, (column, cell) => {
    expectVerdict(`${HEADER}\n${sound.with(column, `"${cell.replaceAll('"', '""')}"`)}`);
  }), 4000);
});

test('any JSON in a feature gets a verdict', () => {
  const number = fc.oneof(fc.constantFrom(-180, -90, -1, 0, 1, 2, 90, 180), fc.double({ noNaN: true }));
  const ring = fc.array(fc.array(number, { minLength: 2, maxLength: 3 }), { maxLength: 5 });
  const geometry = fc.record({
    type: fc.oneof(fc.constantFrom('Point', 'Polygon', 'MultiPolygon'), fc.jsonValue()),
    coordinates: fc.oneof(ring, ring.map((corners) => [corners]), fc.jsonValue()),
  });
  const properties = fc.dictionary(fc.constantFrom(...HEADER.split(','), '__proto__'), fc.oneof(fc.jsonValue(), scrap, number));
  const feature = fc.record({ geometry: fc.oneof(geometry, fc.jsonValue()), properties });
  const lists = fc.array(fc.oneof(fc.jsonValue(), feature), { maxLength: 4 });
  holds(fc.property(lists, (features) => expectVerdict(JSON.stringify({ features }))), 2000);
});

test.each(['1', '1,', '1 ', ' ', '"', '(', '[', '1;', "'", '\n', '"\n', '",\n', 'Total,1,1,1\n'])('%j repeated 200,000 times gets a verdict', (piece) => {
  const long = piece.repeat(200000 / piece.length);
  expectVerdict(long);
  expectVerdict(`${HEADER}\n${long}`);
  expectVerdict(`${HEADER}\n${Array(12).fill(`"x${long.replaceAll('"', '""')}x"`.replaceAll('\n', ' '))}`);
});
