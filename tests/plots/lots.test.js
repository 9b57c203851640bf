import fc from 'fast-check';
import Papa from 'papaparse';
import { checkPlot } from '../../src/plots/checks/checkPlot';
import { reviseFarm } from '../../src/plots/checks/revise';
import { siteFacts } from '../../src/plots/formats/export/planExport';
import { indexCodes } from '../../src/plots/lots/codeIndex';
import { coverLot, siteIdsOf, surveySites } from '../../src/plots/lots/coverage';
import {
  entryOfFarm, withAnswer, withCode, withEntries,
} from '../../src/plots/lots/entries';
import { checkLot } from '../../src/plots/lots/lot';
import { lotFiles } from '../../src/plots/lots/lotFiles';
import { readList } from '../../src/plots/lots/readList';
import { searchLot, searchablesOf } from '../../src/plots/lots/searchLot';
import {
  changesSince, keysOfFarm, keysOfSent, sentPlotsOf,
} from '../../src/plots/lots/sentPlots';
import { safeRepairOf } from '../../src/plots/mend/mends';
import { finish } from '../../src/plots/steps';
import { oddFarms } from './support/messyFarms';
import { HOME, farmOf, holds } from './support/shapes';

const FACTS = siteFacts([{ id: 'site', name: 'North' }, { id: 'south', name: 'South' }], { country: 'GH' });

let plotCount = 0;
const plot = (memberId, plotId, { siteId = 'site', ...fields } = {}) => {
  plotCount += 1;
  const point = [HOME[0] + (plotCount % 100) / 1000, HOME[1] + Math.floor(plotCount / 100) / 1000];
  return {
    ...farmOf(`${siteId}/${plotId}`, {
      farmerName: `Grower ${memberId}`, memberId, plotId, point, ...fields,
    }),
    siteId,
  };
};

const indexOf = (farms) => finish(indexCodes(farms, FACTS.siteNameOf));
const listOf = (text, farms, column) => finish(readList(text, indexOf(farms), column));
const cover = (entries, farms) => finish(coverLot(entries, 'cocoa', indexOf(farms)));
const coverageOf = (text, farms) => cover(listOf(text, farms).entries, farms);
const statusesOf = ({ lines }) => lines.map(({ entries, status }) => `${entries[0].code} ${status}`);
const plotIdsOf = ({ farms }) => farms.map(({ plotId }) => plotId);

function send(text, register, lot = {}, options = {}) {
  const coverage = coverageOf(text, register);
  const written = finish(lotFiles({
    lot: { name: 'Lot 7', commodity: 'cocoa', ...lot },
    coverage,
    register,
    survey: finish(surveySites(register, siteIdsOf(coverage))),
    date: new Date(2026, 2, 4),
    ...FACTS,
    ...options,
  }));
  const rows = Papa.parse(written.summary.text, { header: true, skipEmptyLines: true }).data;
  return { ...written, rows };
}

const LETTERED = ['M1', 'M2', 'M3'].map((id) => plot(id, `${id}-1`));
const NUMBERED = ['007', '012', '150', '200'].map((id) => plot(id, `${id}-1`));

describe('reading a list', () => {
  const codesOf = (...args) => listOf(...args).entries.map(({ code }) => code);

  test.each([
    ['one to a line', 'M1\r\nM2\n\n M9 \nM1\n'],
    ['on one line', 'M1, M2, M9'],
    ['parted by spaces', 'M1 M2  M9'],
    ['wrapped over lines', 'M1; M2;\nM9'],
    ['with the unknown one alone in its column', 'M1\nM2,M9'],
    ['under a header', '\ufeffMember ID,kg\nM1,192\nM2,20\nM9,3\nM1,4'],
    ['under a heading', 'Codes\nM1\nM2\nM9'],
    ['under headers that we do not know', 'Reçu;Qui;Poids\n1;M1;12,5\n2;M2;3,5\n3;M9;7'],
    ['without a header', '2026-10-01,Ama,M1,192\n2026-10-01,"Boadu, K.",M2,20\n2026-10-02,Yaw,M9,3'],
    ['from a spreadsheet', 'Ama Serwaa\tM1\t12,5\nKofi\tM2\t3\nYaw\tM9\t1'],
    ['beside weights, parted by spaces', 'M1 192\nM2 20\nM9 3'],
    ['between a title and a total', 'sep=;\nDeliveries 2026\n\nN°;Code planteur;kg\n1;M1;5\n2;M2;5\nN°;Code planteur;kg\n3;M9;5\nTOTAL;;15'],
    ['in blocks side by side', 'Member ID,kg,,Member ID,kg\nM1,1,,M2,3\nM9,1,,,'],
    ['in a run under a heading', 'Member ID\nM1\nM2,M9'],
    ['that a spreadsheet kept as text', '\'M1\n="M2"\n\'M9\''],
    ['with a stray quote', 'Member ID,Name\nM1,"Ama\nM2,Kofi\nM9,Yaw'],
  ])('codes %s', (_, text) => expect(codesOf(text, LETTERED)).toEqual(['M1', 'M2', 'M9']));

  test('a first line that is unknown is no header', () => {
    expect(codesOf('M9\nM1', LETTERED)).toEqual(['M9', 'M1']);
    expect(codesOf('Kofi Boadu\nM1', LETTERED)).toEqual(['Kofi Boadu', 'M1']);
    expect(codesOf('M9,12\nM1,3', LETTERED)).toEqual(['M9', 'M1']);
  });

  test('a delivery without an ID is unknown, and other rows are listed as skipped', () => {
    const text = 'October\nMember ID,Name,kg\nM1,Ama,5\n,Soma,7\nN/A,Yaw,1\nTotal,,13';
    expect(listOf(text, LETTERED).skipped.map(({ row }) => row)).toEqual([1, 6]);
    expect(coverageOf(text, LETTERED).lines.map(({ status, entries }) => [status, entries[0].row]))
      .toEqual([['covered', undefined], ['unknown', 4], ['unknown', 5]]);
  });

  test('weights that could be members are asked about, unless a header settles it', () => {
    expect(listOf('7,150\n12,200', NUMBERED)).toMatchObject({ column: null, entries: [] });
    expect(codesOf('7,150\n12,200', NUMBERED, 0)).toEqual(['7', '12']);
    expect(codesOf('kg,Member no\n150,7\n200,99', NUMBERED)).toEqual(['7', '99']);
    expect(listOf('9001,150\n9002,200', NUMBERED).column).toBeNull();
    expect(codesOf('Poids;Socio\n31;7\n48;12', NUMBERED)).toEqual(['7', '12']);
    expect(codesOf('7,31\n12,48', NUMBERED)).toEqual(['7', '12']);
  });

  test.each(['1,Ama,900\n2,Kofi,1300', 'No,Name,kg\n1,Ama,900\n7,Yaw,400', 'Member ID\n7,12\n150,200'])(
    'row numbers are not taken for members, nor is a run cut short: %j',
    (text) => expect(listOf(text, [...NUMBERED, plot('1', 'a'), plot('2', 'b')]).column).toBeNull(),
  );

  test('a first row that is taken for a header without any word of one is listed', () => {
    expect(listOf('Ama Mensah,none\nKofi,M1', LETTERED).skipped).toEqual([{ row: 1, text: 'Ama Mensah, none' }]);
  });

  test('neither a piece of a weight nor a total passes for a member', () => {
    expect(codesOf('Name,kg,Member ID\nAma,3,150\nYaw,3,7,200\nTOTAL,6,12', NUMBERED)).toEqual(['150', '']);
  });

  test('a list with both IDs is read by its plots, unless those only number a member\'s', () => {
    expect(codesOf('Member ID,Plot ID\nM1,M1-1\nM2,M2-1', LETTERED)).toEqual(['M1-1', 'M2-1']);
    expect(codesOf('Member ID,Plot ID\nM1,1\nM2,1\n,M3-1', LETTERED)).toEqual(['M1', 'M2', 'M3-1']);
    expect(codesOf('Member ID,Plot ID\nM1,M1-1\nM2,\nM3,M3-1', LETTERED)).toEqual(['M1-1', 'M2', 'M3-1']);
  });

  test('a row that gives a member the plot of another is unknown', () => {
    expect(statusesOf(coverageOf('Member ID,Plot ID\nM1,M1-1\nM2,M3-1', LETTERED))).toEqual(['M1-1 covered', ' unknown']);
  });

  test.each([
    ['', 'list-empty'], [' \n,,\n', 'list-empty'], ['Member ID,kg\n', 'list-empty'], ['Member ID,kg\n,5', 'list-empty'],
    ['PK\x03\x04', 'list-unreadable'], ['M\x001\x00', 'list-unreadable'], ['{"type":"FeatureCollection"}', 'list-unreadable'],
  ])('%j is refused as %s', (text, code) => {
    expect(() => listOf(text, LETTERED)).toThrow(expect.objectContaining({ code }));
  });

  test('a list past the limit is refused', () => {
    const text = Array.from({ length: 20001 }, (_, index) => `M${index}`).join('\n');
    expect(() => listOf(text, LETTERED)).toThrow(expect.objectContaining({ code: 'list-too-long' }));
  });

  test('any text is read, or refused with a reason', () => {
    const pieces = ['M1', 'M9', '7', 'Member ID', 'Plot ID', 'Total', 'id', ',', ';', '\t', ' ', '"', '\n', '-', '__proto__'];
    const outcomeOf = (text) => {
      try {
        const { entries, column } = listOf(text, [...LETTERED, ...NUMBERED]);
        return entries.length > 0 || column === null;
      } catch (error) {
        return error.name === 'FileProblem';
      }
    };
    holds(fc.property(fc.array(fc.constantFrom(...pieces), { maxLength: 14 }), (parts) => outcomeOf(parts.join(''))), 2000);
  });
});

describe('matching', () => {
  test('case, spaces and dropped zeros do not matter, and repeats count once', () => {
    const farms = [...LETTERED, ...NUMBERED, plot('3.10', 'P 5')];
    const coverage = coverageOf('m1\nM 1\n7\n007\n0150\n12.0\n3.1\nm2-1', farms);
    expect(coverage.counts).toMatchObject({ covered: 6, unknown: 0 });
    expect(plotIdsOf(coverage)).toEqual(['M1-1', '007-1', '150-1', '012-1', 'P 5', 'M2-1']);
  });

  test.each(['M1\u20111', 'M1–1', '\u202aM1-1\u202c', 'M1\u00ad-1'])('%j, as a word processor or a chat leaves it, is M1-1', (code) => {
    expect(plotIdsOf(coverageOf(code, LETTERED))).toEqual(['M1-1']);
  });

  test('nothing else is guessed', () => {
    expect(coverageOf('M01\n1\nM-1\n15\nGrower M1', [...LETTERED, ...NUMBERED]).counts.unknown).toBe(5);
  });

  test('where several members fit, only the exact spelling matches', () => {
    const farms = [plot('007', 'a'), plot('07', 'b'), plot('AB', 'c'), plot('Ab', 'd')];
    expect(statusesOf(coverageOf('7\n07\nab\nAb', farms))).toEqual(['7 ambiguous', '07 covered', 'ab ambiguous', 'Ab covered']);
  });

  test('one farmer\'s plots under two spellings all go in', () => {
    const farms = [plot('007', 'a', { farmerName: 'Ama' }), plot('7', 'b', { farmerName: 'Ama' })];
    expect(plotIdsOf(coverageOf('007', farms))).toEqual(['a', 'b']);
  });

  test('a number is a member or a plot as the header says, and else is asked about', () => {
    const farms = [plot('12', '1'), plot('13', '12'), plot('14', '14'), plot('14', '15')];
    expect(plotIdsOf(coverageOf('Member ID\n12\n15', farms))).toEqual(['1']);
    expect(plotIdsOf(coverageOf('Plot ID\n12', farms))).toEqual(['12']);
    expect(statusesOf(coverageOf('12\n14', farms))).toEqual(['12 ambiguous', '14 covered']);
  });

  test('an ID that two sites use is asked about, and one answer can serve the others', () => {
    const south = ['m1', 'M2'].map((id) => plot(id, `S-${id}`, { siteId: 'south' }));
    const farms = [...LETTERED, ...south];
    const { entries } = listOf('M1\nM2\nM3', farms);
    const { lines, ...asked } = cover(entries, farms);
    expect(plotIdsOf(asked)).toEqual(['M3-1']);
    const answered = (holders, others) => withAnswer(entries, lines[0], holders, others);
    expect(plotIdsOf(cover(answered([lines[0].choices[1]], [lines[1]]), farms))).toEqual(['S-m1', 'S-M2', 'M3-1']);
    expect(plotIdsOf(cover(answered(lines[0].choices, []), farms))).toEqual(['M1-1', 'S-m1', 'M3-1']);
    // The member who was turned down does not step in for one who is deleted.
    expect(cover(answered([lines[0].choices[1]], []), LETTERED).lines[0].status).toBe('ambiguous');
    expect(cover(answered(lines[0].choices, []), LETTERED).lines[0].status).toBe('ambiguous');
  });

  test('a selected farm is followed through a new plot ID, and is unknown once deleted', () => {
    const entries = [entryOfFarm(LETTERED[0], 'North')];
    expect(plotIdsOf(cover(entries, [{ ...LETTERED[0], plotId: 'New' }, plot('M5', 'M1-1', { siteId: 'south' })]))).toEqual(['New']);
    expect(statusesOf(cover(entries, LETTERED.slice(1)))).toEqual(['M1-1 unknown']);
  });

  test('member 12 of a later list is no repeat of plot 12', () => {
    const farms = [plot('12', '1'), plot('13', '12')];
    const [first, later] = ['Plot ID\n12', 'Member ID\n12'].map((text) => listOf(text, farms).entries);
    expect(plotIdsOf(cover(withEntries(first, later), farms))).toEqual(['12', '1']);
  });

  test.each([['listed', 'P7'], ['selected', 'P7'], ['selected', null]])('a %s plot %s that is split later loses no part', (how, plotId) => {
    const odd = oddFarms().find(({ farmerName }) => farmerName === 'Two Parts');
    const whole = { ...reviseFarm(odd, { plotId }).farm, id: 'whole', siteId: 'site' };
    const entries = [how === 'listed' ? { code: plotId } : entryOfFarm(whole, 'North')];
    const parts = safeRepairOf(whole, () => false).after.map((part) => ({ id: 'second', siteId: 'site', ...part }));
    const { lines: [line] } = cover(entries, parts);
    expect(line.status).toBe('ambiguous');
    expect(cover(withAnswer(entries, line, line.choices, []), parts).farms).toEqual(parts);
    expect(cover([entryOfFarm(parts[1], 'North')], parts).farms).toEqual([parts[1]]);
  });

  test('a corrected ID joins its member', () => {
    const { entries } = listOf('M1\nM7', LETTERED);
    expect(withCode(entries, cover(entries, LETTERED).lines[1], 'M1')).toHaveLength(1);
  });
});

const REGISTER = [
  plot('A', 'A-1', { ownColumns: { 'National ID': 'GHA-123' } }),
  plot('A', 'A-2', { commodity: 'coffee', declaredSize: 9 }),
  plot('B', 'B-1', { declaredSize: 9 }),
  plot('B', 'B-2', { farmerName: '=Grower B' }),
  plot('C', 'C-1', { heldBack: 'Forest query' }),
  { ...checkPlot({ farmerName: 'Grower D', memberId: 'D', commodity: 'cocoa' }, () => true).farm, id: 'unmapped', siteId: 'site' },
  plot('E', 'E-1', { commodity: 'coffee' }),
];
const EVERYONE = 'Member ID\nA\nB\nC\nD\nE\nF';

describe('sending', () => {
  test('a blocked member\'s good plots go in, and an error in another crop blocks nobody', () => {
    const coverage = coverageOf(EVERYONE, REGISTER);
    expect(statusesOf(coverage)).toEqual(['A covered', 'B blocked', 'C blocked', 'D blocked', 'E no-plot', 'F unknown']);
    expect(plotIdsOf(coverage)).toEqual(['A-1', 'B-2']);
  });

  test('the summary has a line for each member and plot, and runs no formula', () => {
    const { files, summary, rows } = send(EVERYONE, REGISTER, { buyer: '@Buyer', harvestFrom: '2026-01-01' });
    expect([files[0].name, summary.name]).toEqual(['lot-lot-7-cocoa-20260304.geojson', 'lot-lot-7-summary-20260304.csv']);
    expect(rows.map((row) => [row.listed_as, row.status, row.production_place, row.file !== '', row.reason !== ''])).toEqual([
      ['A', 'covered', 'A-1', true, false],
      ['B', 'blocked', 'B-1', false, true],
      ['B', 'blocked', 'B-2', true, false],
      ['C', 'blocked', 'C-1', false, true],
      ['D', 'blocked', 'North unmapped', false, true],
      ['E', 'no-plot', '', false, true],
      ['F', 'unknown', '', false, true],
    ]);
    expect(rows[2]).toMatchObject({ farmer_name: "'=Grower B", buyer: "'@Buyer", harvest_from: '2026-01-01' });
    expect(files[0].text + summary.text).not.toContain('GHA-123');
  });

  test('with member IDs in place of names, neither file names a farmer', () => {
    const { files, summary } = send(EVERYONE, REGISTER, { producerNames: 'member-id' });
    expect(files[0].text + summary.text).not.toContain('Grower');
  });

  test('a plot is compared with a neighbour that is not in the lot', () => {
    const farms = [plot('A', 'A-1', { point: HOME }), plot('Z', 'Z-1', { point: HOME })];
    expect(send('A', farms).rows).toMatchObject([{ warnings: 'same-place' }]);
  });

  test('2,500 members come in three parts, and the summary says which', () => {
    const farms = Array.from({ length: 2500 }, (_, index) => plot(`M${index}`, `P${index}`, { farmerName: 'Kofi' }));
    const { files, rows } = send(farms.map(({ memberId }) => memberId).join('\n'), farms, {}, { revision: 2 });
    expect(files.map(({ farmCount }) => farmCount)).toEqual([1000, 1000, 500]);
    expect(rows[1000]).toMatchObject({ producer_name: 'Kofi (M1000)', file: 'lot-lot-7-rev2-cocoa-20260304-part2.geojson' });
  });
});

describe('after sending', () => {
  const before = ['A', 'B', 'C', 'D', 'E'].map((id) => plot(`M${id}1`, `${id}-1`));
  const sent = finish(sentPlotsOf(send('MA1\nMB1\nMC1\nMD1\nME1', before).files, FACTS.countryOf));
  const now = [
    reviseFarm(before[0], { ownColumns: { Phone: '0200' } }).farm,
    reviseFarm(before[1], { plotId: 'B-9', point: HOME }).farm,
    before[3],
    reviseFarm(before[4], { heldBack: 'Query' }).farm,
    plot('MA1', 'A-2'),
  ];
  const coverage = coverageOf('MA1\nMB1\nMC1\nME1', now);

  test('the lot says which plots have changed', () => {
    const changes = finish(changesSince(sent, coverage, indexOf(now), FACTS.countryOf));
    expect(changes.map((change) => [change.sent?.code ?? change.farm.plotId, change.kind, change.fields]))
      .toEqual([
        ['B-1', 'edited', ['plotId', 'geometry']],
        ['C-1', 'deleted', undefined],
        ['D-1', 'dropped', undefined],
        ['E-1', 'edited', ['heldBack']],
        ['A-2', 'added', undefined],
      ]);
  });

  test('a move to another site is a change', () => {
    const moved = [{ ...before[0], siteId: 'south' }];
    expect(finish(changesSince([sent[0]], coverageOf('MA1', moved), indexOf(moved), FACTS.countryOf)))
      .toMatchObject([{ kind: 'edited', fields: ['site'] }]);
  });

  test('a plot that was sent is known in another record, as after a merge', () => {
    const wasSent = (farm) => sent.flatMap(keysOfSent).some((key) => keysOfFarm(farm).includes(key));
    expect([now[1], { ...before[2], id: 'merged' }, now[4]].map(wasSent)).toEqual([true, true, false]);
  });

  test('a buyer\'s codes find their plots, even when renamed or deleted', () => {
    const index = indexOf(now);
    const { items, missing } = finish(searchLot(searchablesOf(coverage, sent, index), 'Rejected: A-1, B-1, C-1 and A-7.', index));
    expect(items.map((item) => [item.sent?.code, item.farm?.plotId])).toEqual([[undefined, 'A-1'], ['B-1', 'B-9'], ['C-1', undefined]]);
    expect(missing).toEqual(['A-7']);
  });
});

test.each([
  [{ name: ' ' }, ['name']],
  [{ commodity: 'other' }, ['commodity']],
  [{ harvestFrom: '2026-10-01' }, ['harvestTo']],
  [{ harvestFrom: '2026-02-30', harvestTo: '01/03/2026' }, ['harvestFrom', 'harvestTo']],
  [{ harvestFrom: '2026-10-02', harvestTo: '2026-10-01' }, ['harvestTo']],
  [{ harvestFrom: '20261001', harvestTo: '2026.12.3' }, []],
])('a lot with %j is wrong in %j', (fields, wrong) => {
  expect(Object.keys(checkLot({ name: 'Lot', commodity: 'cocoa', ...fields }).problems)).toEqual(wrong);
});
