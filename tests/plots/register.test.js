import { Register, statusesOf } from './support/register';
import { codesOf, rectangle } from './support/shapes';

const HEADER = 'Member ID,Plot ID,Name,Phone,Crop,Size (ha),Latitude,Longitude';
const FIRST = `${HEADER}
M1,M1-1,Ama,0201,cocoa,2.4,6.204517,-2.487631
M1,M1-2,Ama,0201,coffee,1,6.214517,-2.487631
M2,M2-1,Kofi,,cocoa,3,,`;
const ring = (...box) => `"${JSON.stringify(rectangle(...box))}"`;
const BOW_TIE = '"[[-2.487631,6.204517],[-2.486731,6.205417],[-2.486731,6.204517],[-2.487631,6.205417]]"';
const plotIdsOf = ({ farms }) => farms.map(({ plotId }) => plotId);

let site;
beforeEach(() => {
  site = new Register('site');
});

describe('with a first register', () => {
  beforeEach(() => site.import(FIRST, { keepRefused: true }));

  test('a row without a position is refused, or kept to be mapped; none gets a date', () => {
    expect(statusesOf(new Register('other').preview(FIRST))).toEqual(['valid', 'valid', 'invalid']);
    expect(site.farms.map((farm) => [farm.geometryType, farm.capturedAt, ...codesOf(farm)]))
      .toEqual([['point', null], ['point', null], [null, null, 'position-missing']]);
  });

  test('the same file changes nothing, whatever is chosen for it', () => {
    const choices = {
      commodity: 'rubber', unit: 'acre', country: 'GH', size: 9,
    };
    expect(statusesOf(site.preview(FIRST, choices))).toEqual(Array(3).fill('unchanged'));
  });

  test('an update needs only the ID, in any case, and empty cells erase nothing', () => {
    const { rows, absent, counts } = site.import('Plot ID,Name,Phone,Crop,Size\nm1-1 ,,,,5\nM1-2,,201,,');
    expect(rows.map((row) => row.changes.map(({ name }) => name))).toEqual([['size'], []]);
    expect(site.farms[0]).toMatchObject({
      plotId: 'M1-1', farmerName: 'Ama', commodity: 'cocoa', declaredSize: 5, ownColumns: { Phone: '0201' },
    });
    expect(counts.newErrors).toBe(1);
    expect(plotIdsOf({ farms: absent })).toEqual(['M2-1']);
  });

  test('an ID with a word processor\'s dash or a chat\'s marks updates its plot, and keeps its spelling', () => {
    site.import('Plot ID,Village\nM1\u20111,Uru\n\u202aM1–2\u202c,Uru');
    expect(site.farms.map(({ plotId, village }) => `${plotId} ${village}`)).toEqual(['M1-1 Uru', 'M1-2 Uru', 'M2-1 null']);
  });

  test('a point replaces a boundary only by choice', () => {
    site.import(`plot_id,polygon\nM1-1,${ring(-70, -70, 150, 150)}`);
    const points = 'plot_id,latitude,longitude,size,date\nM1-1,6.204611,-2.487631,2.2,2026-05-01';
    expect(site.preview(points).rows[0].farm).toMatchObject({ geometryType: 'polygon', declaredSize: 2.2, capturedAt: null });
    expect(site.preview(points, { pointsReplaceBoundaries: true }).rows[0].farm.geometryType).toBe('point');
  });

  test('what cannot be used never replaces a sound boundary or size', () => {
    site.import(`plot_id,polygon\nM1-1,${ring(-70, -70, 150, 150)}`);
    const text = `plot_id,polygon,size\nM1-1,${BOW_TIE},\nM1-2,,big\nM2-1,${BOW_TIE},`;
    expect(statusesOf(site.import(text, { keepRefused: true }))).toEqual(['invalid', 'invalid', 'update']);
    expect(site.farms[2]).toMatchObject({ geometryType: 'polygon', computedAreaHa: null, validation: 'error' });
  });

  test.each([
    ['the farmer', 'Yaw,6.204517', 'update'],
    ['the place', 'Ama,6.304517', 'update'],
    ['both, within 1 km', 'Yaw,6.208517', 'update'],
    ['both', 'Yaw,6.304517', 'invalid'],
  ])('a row that changes %s', (_, cells, status) => {
    const [row] = site.preview(`plot_id,name,latitude,longitude\nM1-1,${cells},-2.487631`).rows;
    expect([row.status, codesOf(row).includes('id-conflict')]).toEqual([status, status === 'invalid']);
  });

  test('no row takes the plot ID of another farm', () => {
    const [row] = site.preview(`id,plot_id\n${site.farms[0].id},m1-2`).rows;
    expect(row.findings).toMatchObject([{ code: 'id-conflict', variant: 'taken' }]);
  });

  test('an own column is left as it is when unticked, and joins the site\'s whatever its case', () => {
    const text = 'Plot ID,PHONE,id\nM1-1,0999,77';
    expect(site.preview(text).rows[0].farm.ownColumns).toEqual({ Phone: '0999', 'id (2)': '77' });
    expect(statusesOf(site.preview(text, { droppedColumns: [1, 2] }))).toEqual(['unchanged']);
  });
});

describe('plots numbered within each member', () => {
  const file = (...rows) => ['member_id,plot no,name,size,lat,lon', ...rows.map((row) => {
    const [member, number] = row.split(',');
    return `${row},Farmer ${member},1,6.2${member.slice(1).padStart(2, 0)}${Number(number.replace(/\D/g, ''))}17,-2.487631`;
  })].join('\n');

  test('get the member ID before the number, and match files of one row', () => {
    site.import(file('M1,1', 'M1,2', 'M2,1'));
    expect(statusesOf(site.import(file('M1,02')))).toEqual(['unchanged']);
    site.import(file('M3,2'));
    expect(plotIdsOf(site)).toEqual(['M1-1', 'M1-2', 'M2-1', 'M3-2']);
  });

  test('also when the first file has one row', () => {
    site.import(file('M1,1'));
    site.import(file('M2,1'));
    expect(plotIdsOf(site)).toEqual(['M1-1', 'M2-1']);
  });

  test('need their member', () => {
    site.import(file('M1,1', 'M2,1'));
    expect(site.preview('plot no,size\n1,2').rows[0].findings).toMatchObject([{ code: 'id-conflict', variant: 'number' }]);
  });

  test('are not mistaken for numbers that run through the register', () => {
    site.import(file('M1,1', 'M1,2', 'M2,3', 'M3,4'));
    expect(plotIdsOf(site)).toEqual(['1', '2', '3', '4']);
    expect(statusesOf(site.preview(file('M1,1')))).toEqual(['unchanged']);
    expect(statusesOf(site.preview('plot no,size\n3,2'))).toEqual(['update']);
  });
});

test('"N/A" and "-" are no plot IDs', () => {
  site.import(FIRST.replace('M1-1', 'N/A').replace('M1-2', 'N/A').replace('M2-1', '-'), { keepRefused: true });
  expect(plotIdsOf(site)).toEqual([null, null, null]);
});

test('zeros that a spreadsheet dropped from a plot ID still find it', () => {
  site.import('plot_id,name,size,lat,lon\n00417,Ama,1,6.204517,-2.487631');
  site.import('plot_id,size\n417,2');
  expect(site.farms).toMatchObject([{ plotId: '00417', declaredSize: 2 }]);
});

describe('rows that share a plot ID', () => {
  const corners = rectangle(0, 0, 100, 100).map(([lon, lat], index) => `P7,${index ? '' : 'Ama'},${index + 1},${lat},${lon}`);
  const text = ['plot_id,name,corner,lat,lon', ...corners].join('\n');

  test('are all held', () => {
    const { rows, concerns } = site.preview(text);
    expect(rows.map(codesOf)).toEqual(Array(4).fill(['id-repeated']));
    expect(concerns.rowsAreCorners).toBe(1);
  });

  test('are joined in order by choice, and each stays accounted for', () => {
    const { rows, skipped } = site.preview(text, { rowsAreCorners: true });
    expect(rows).toMatchObject([{ row: 2, farm: { farmerName: 'Ama', computedAreaHa: expect.closeTo(1, 2) } }]);
    expect(skipped.map(({ row }) => row)).toEqual([3, 4, 5]);
  });

  test('are not joined where they name two farmers', () => {
    expect(statusesOf(site.preview(text.replace('P7,,3', 'P7,Kofi,3'), { rowsAreCorners: true }))).toEqual(Array(4).fill('invalid'));
  });
});

describe('without plot IDs', () => {
  const points = 'name,crop,size,lat,lon\nAïcha Traoré,cocoa,1,6.204517,-2.487631\nKofi,cocoa,2,,\nKofi,cocoa,2,,';
  beforeEach(() => site.import(points, { keepRefused: true }));

  test('duplicates have the same name, in any case, spacing or Unicode form, within 1 m', () => {
    const { rows } = site.preview(`name,lat,lon,size,crop
      AI\u0308CHA  traoré,6.204522,-2.487636,3,
      Aïcha Traoré,6.204527,-2.487631,2,
      Aïcha Traoré,6.204528,-2.487631,2,
      Aicha Traore,6.204517,-2.487631,2,
      Aïcha Traoré,6.204507,-2.487641,2,coffee`);
    expect(rows.map((row) => row.status)).toEqual(['duplicate', 'valid', 'duplicate', 'valid', 'valid']);
    expect(rows[2].findings).toMatchObject([{ params: { row: '3' } }]);
  });

  test('comparisons show in the row but are not stored in its farm', () => {
    const [row] = site.preview('name,lat,lon,size,crop\nAma,6.204518,-2.487631,1,cocoa').rows;
    expect(row).toMatchObject({ validation: 'warning', findings: [{ code: 'same-place' }], farm: { validation: 'ok' } });
  });

  test('unmapped plots are kept once, though two are alike', () => {
    expect(site.farms).toHaveLength(3);
    expect(statusesOf(site.preview(points, { keepRefused: true }))).toEqual(Array(3).fill('duplicate'));
  });

  test('a later register gives the farms their IDs', () => {
    site.import(points.split('\n').map((line, index) => `${index ? `GH-${index}` : 'plot_id'},${line}`).join('\n'), { keepRefused: true });
    expect(plotIdsOf(site)).toEqual(['GH-1', 'GH-2', 'GH-3']);
  });

  test('a boundary centred on its point is offered as a double', () => {
    const text = `name,polygon\nAïcha Traoré,${ring(-50, -50, 100, 100)}`;
    expect(site.preview(text)).toMatchObject({ counts: { valid: 1 }, concerns: { mergeDoubles: 1 } });
    site.import(text, { mergeDoubles: true });
    expect(site.farms).toMatchObject([{ geometryType: 'polygon', commodity: 'cocoa', declaredSize: 1 }, {}, {}]);
  });
});

test('a known plot that comes in two parts becomes two plots, once', () => {
  site.import('plot_id,name,crop,size,lat,lon\nP7,Ama,cocoa,3,6.204517,-2.487631');
  const coordinates = [[rectangle(0, 0, 200, 100)], [rectangle(300, 0, 100, 100)]];
  const text = JSON.stringify({ type: 'Feature', properties: { plot_id: 'P7' }, geometry: { type: 'MultiPolygon', coordinates } });
  site.import(text, { repair: true });
  expect(site.farms).toMatchObject([2, 1].map((size) => (
    {
      farmerName: 'Ama', commodity: 'cocoa', declaredSize: expect.closeTo(size, 2), repaired: 'parts',
    }
  )));
  expect(statusesOf(site.preview(text, { repair: true }))).toEqual(['unchanged', 'unchanged']);
});

describe('numbering as registers do it', () => {
  const idsFrom = (header, cells, choices) => {
    const rows = cells.map((cell, index) => `${cell},cocoa,1,6.2${index}4517,-2.487631`);
    const preview = site.import([`${header},crop,size,lat,lon`, ...rows].join('\n'), choices);
    return preview.rows.map((row) => (row.farm ? row.farm.plotId : row.findings[0].code));
  };
  const MEMBERS = 'Member ID,Plot no,Name';

  test.each([
    [MEMBERS, ['1,1,Ama', '1,2,Ama', '2,1,Kofi', '2,2,Kofi'], ['1-1', '1-2', '2-1', '2-2']],
    [MEMBERS, ['M1,1,Ama', 'M1,2,Ama', 'M1,3,Ama', 'M2,2,Kofi'], ['M1-1', 'M1-2', 'M1-3', 'M2-2']],
    [MEMBERS, ['M1,I,Ama', 'M1,II,Ama', 'M2,I,Kofi', 'M3,I,Yaw'], ['M1-I', 'M1-II', 'M2-I', 'M3-I']],
    [MEMBERS, ['M1,Talhão 1,Ama', 'M2,Talhão 1,Kofi', 'M3,Talhão 1,Yaw'], ['M1-Talhão 1', 'M2-Talhão 1', 'M3-Talhão 1']],
    [MEMBERS, ['007,A1,Ama', '012,B1,Kofi'], ['A1', 'B1']],
    [MEMBERS, ['M1,P1,Ama', 'M2,P1,Kofi'], ['id-repeated', 'id-repeated']],
    ['Plot ID,Name', ['0,Ama', '0,Kofi', 'TBD,Yaw', 'TBD,Esi'], [null, null, null, null]],
    ['Plot no,Name', ['A,Ama', 'B,Ama', 'A,Kofi'], [null, null, null]],
    ['Plot no,Nom,Prénoms', ['1,Kouassi,Ama', '1,Kouassi,Yao'], [null, null]],
    ['Farm ID,Name', ['F1,Ama', 'F1,Ama', 'F2,Kofi'], [null, null, null]],
    ['plot_id,Name', ['1,Ama', '1,Kofi'], ['id-repeated', 'id-repeated']],
  ])('%s: %j', (header, cells, ids) => expect(idsFrom(header, cells)).toEqual(ids));

  test('a later file may drop the member\'s zeros or write P1, but not leave the member out', () => {
    idsFrom(MEMBERS, ['001,1,Ama', '002,1,Kofi']);
    expect(idsFrom(MEMBERS, ['1,P1,Ama', '1,3,Ama'])).toEqual(['001-1', '001-3']);
    expect(site.farms.at(-1).memberId).toBe('001');
    expect(idsFrom('Plot no,Name', ['1,Ama', '1,Kofi'])).toEqual(['id-conflict', 'id-conflict']);
  });

  test('a member\'s plot 2 does not overwrite another member\'s', () => {
    idsFrom(MEMBERS, ['M1,1,Ama', 'M2,2,Kofi', 'M3,3,Yaw']);
    expect(idsFrom(MEMBERS, ['M9,2,Esi'])).toEqual(['id-conflict']);
  });

  test('a column that holds the site\'s plot IDs is the plot ID, whatever its header', () => {
    idsFrom('Plot ID,Name', ['GH-001,Ama']);
    expect(statusesOf(site.preview('ID,Size\nGH-001,2'))).toEqual(['update']);
  });
});

test.each([
  'Plot ID,Name,Phone,Village\nM1-1,N/A,-,N/A',
  'Plot ID,Name\nM1-1,M1-1 boundary',
  'Plot ID,Product,Total farm area\nM1-1,Fertiliser,9',
])('placeholders and loose headers overwrite nothing: %j', (text) => {
  site.import(FIRST);
  expect(statusesOf(site.preview(text, { keepColumns: false }))).toEqual(['unchanged']);
});

test.each([['Plot ID', 'name'], ['Plot ID', 'member-id'], ['Note', 'name']])('our own EU file changes nothing (%s, %s)', (header, producerNames) => {
  site.site.country = 'GH';
  site.import(`Member ID,${header},Name,Crop,Size (acres),Lat,Lon,polygon
    M1,GH-001,Ama,cocoa,2.4,6.304517,-2.487631,
    M2,GH-002,Ama,cocoa,2.4,,,${ring(0, 0, 100, 100)}`);
  expect(statusesOf(site.preview(site.export('eu', { producerNames }), { keepColumns: false }))).toEqual(['unchanged', 'unchanged']);
});

test('row numbers under `id`, in a file laid out like an export, tie no two farms together', () => {
  const header = 'id,farmer_name,member_id,village,district,country,commodity,size,size_unit,latitude,longitude,polygon,captured_at';
  site.import(`${header}\n1,Ama,,,,,cocoa,1,ha,6.204517,-2.487631,,`);
  site.import(`${header}\n1,Kofi,,,,,cocoa,1,ha,6.206517,-2.487631,,`);
  expect(site.farms.map((farm) => [farm.farmerName, farm.ownColumns])).toEqual([['Ama', { 'id (2)': '1' }], ['Kofi', { 'id (2)': '1' }]]);
});
