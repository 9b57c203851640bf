import { Register, statusesOf } from './support/register';
import { codesOf, farmOf, rectangle } from './support/shapes';

const CAPTURED = {
  source: 'captured', accuracyM: 44, lowAccuracy: true, village: 'Kibo',
};
const FARMS = [
  farmOf('a1', {
    ...CAPTURED, memberId: '00123', declaredSize: 1.234, point: [-2.4876, 6.2045],
  }),
  farmOf('b2', {
    ...CAPTURED, memberId: '+233244123456', polygon: rectangle(200, 0, 100, 100), commodity: null,
  }),
];
const WALKED = { polygon: rectangle(-50, -50, 110, 110), source: 'captured', capturedAt: '2026-04-01T10:00:00.000Z' };
const staysOf = (row) => row.stays.map(({ field, reason }) => `${field.name} ${reason}`);

let office;
let csv;
beforeEach(() => {
  office = new Register('office', FARMS);
  csv = office.export();
});

describe('an unchanged export changes nothing', () => {
  test.each([['csv', ','], ['csv', ';'], ['geojson', null]])('as %s %s, though it was given the country of its site', (format, delimiter) => {
    office.site.country = 'GH';
    expect(statusesOf(office.preview(office.export(format, { delimiter })))).toEqual(['unchanged', 'unchanged']);
  });

  test.each(['04/03/2026 09:15', '3/4/26 9:16 AM', '2026-03-04', '46085.38590'])('after a spreadsheet made its dates %s', (date) => {
    const respelt = csv.replaceAll('2026-03-04T09:15:42.123Z', date).replace('00123', '123').replace("'+233244123456", '2.33244E+11')
      .replace(/,(1)\.(\d+),ha/g, ',"$1,$2",ha')
      .replace('6.204500,-2.487600', '"6,2045","-2,4876"');
    expect(statusesOf(office.preview(respelt))).toEqual(['unchanged', 'unchanged']);
  });

  test('after its site got another country', () => {
    office.site.country = 'GH';
    const text = office.export();
    office.site.country = 'CI';
    expect(statusesOf(office.preview(text))).toEqual(['unchanged', 'unchanged']);
  });
});

test('a corrected cell updates its farm and leaves the rest as captured', () => {
  const { rows } = office.preview(csv.replace('Kibo', 'Béyo'));
  expect(rows.map((row) => row.status)).toEqual(['update', 'unchanged']);
  expect(rows[0].farm).toEqual({ ...office.farms[0], village: 'Béyo', importedFrom: 'a1' });
});

test('an emptied text cell clears its value, and an emptied boundary does not', () => {
  const [point, boundary] = office.preview(csv.replace('Kibo', '').replace(/"\[\[.*\]\]"/, '')).rows;
  expect(point.farm.village).toBeNull();
  expect(boundary.status).toBe('unchanged');
  expect(staysOf(boundary)).toEqual(['geometry boundary']);
});

test('columns that the file lacks are left alone, the boundary too', () => {
  const {
    latitude, longitude, commodityMissing, ...rest
  } = office.farms[1];
  const [row] = office.preview(`id,name,lat,lon,crop\nB2,Kofi,${latitude},${longitude},café`, { unit: 'acre' }).rows;
  expect(row.stays).toEqual([]);
  expect(row.farm).toMatchObject({
    ...rest, farmerName: 'Kofi', commodity: 'coffee', findings: [{ code: 'low-accuracy' }], validationNotes: [expect.any(String)],
  });
});

test('a new position is no longer the captured one', () => {
  const [row] = office.preview(csv.replace('6.204500', '6.214517')).rows;
  expect(row.farm).toMatchObject({
    id: 'a1', latitude: 6.214517, source: 'imported', accuracyM: null, findings: [],
  });
});

test('a copied row is skipped, and one that was then changed holds both', () => {
  const first = csv.split('\r\n')[1];
  expect(statusesOf(office.preview(`${csv}${first}`))).toEqual(['unchanged', 'unchanged', 'duplicate']);
  const { rows } = office.preview(`${csv}${first.replace('Kibo', 'Béyo')}`);
  expect([rows[0], rows[2]].map(codesOf)).toEqual([['id-repeated'], ['id-repeated']]);
});

describe('an old export', () => {
  test.each(['csv', 'geojson'])('as %s undoes nothing, and lists what stays', (format) => {
    const text = office.export(format);
    office.edit(0, { ...WALKED, village: 'Uru' });
    const { rows } = office.import(text.replace(/b2(?=,'|","member)/, 'Kofi'), { pointsReplaceBoundaries: true, preferFile: true });
    expect(staysOf(rows[0])).toEqual(['village app', 'geometry app']);
    expect(office.farms).toMatchObject([
      { village: 'Uru', geometryType: 'polygon', capturedAt: WALKED.capturedAt }, { farmerName: 'Kofi' },
    ]);
  });

  test('does not declare the area that it filled in', () => {
    office.edit(1, { polygon: rectangle(200, 0, 150, 100) });
    office.import(csv);
    expect(office.farms[1]).toMatchObject({ sizeIsComputed: true, declaredSize: expect.closeTo(1.5, 2) });
  });

  test('gives way where both changed a value, unless the user prefers the file', () => {
    office.edit(0, { village: 'Uru' });
    const text = csv.replace('Kibo', 'Béyo');
    expect(staysOf(office.preview(text).rows[0])).toEqual(['village both']);
    expect(office.preview(text, { preferFile: true }).rows[0].farm.village).toBe('Béyo');
  });

  test('can be corrected a second time, and a second copy of it undoes neither correction', () => {
    office.import(csv.replace('Kibo', 'Beyo'));
    office.import(csv.replace('Kibo', 'Béyo'));
    office.import(csv.replace('00123', 'M-7'));
    expect(office.farms[0]).toMatchObject({ village: 'Béyo', memberId: 'M-7' });
  });

  test('brings a deleted farm back only when asked', () => {
    office.farms.pop();
    expect(statusesOf(office.preview(csv))).toEqual(['unchanged', 'deleted']);
    office.import(csv, { restoreDeleted: true });
    expect(statusesOf(office.preview(csv))).toEqual(['unchanged', 'unchanged']);
  });

  test('of release 0.1.0, which has no key, undoes nothing either', () => {
    const text = csv.split('\r\n').map((line) => line.replace(/(captured_at|123Z),.*/, '$1')).join('\n');
    office.edit(0, { village: 'Uru' });
    office.farms.pop();
    const preview = office.preview(text);
    expect(statusesOf(preview)).toEqual(['unchanged', 'deleted']);
    expect(staysOf(preview.rows[0])).toEqual(['village both']);
  });
});

test('another site\'s rows are skipped, updated there or added as copies', () => {
  const other = new Register('other');
  const preview = (otherSites) => other.preview(csv.replace('Kibo', 'Béyo'), { otherSites }, { otherFarms: office.farms });
  expect(statusesOf(preview())).toEqual(['elsewhere', 'elsewhere']);
  expect(preview('update').rows).toMatchObject([
    { status: 'update', farm: { id: 'a1', siteId: 'office', village: 'Béyo' } }, { status: 'unchanged' },
  ]);
  expect(preview('copy').rows.map((row) => [row.status, row.farm.id])).toEqual(Array(2).fill(['valid', undefined]));
});

test('a farm in another site cannot take a plot ID that is used there, but one that a third site uses', () => {
  office.edit(0, { plotId: 'P-1' });
  office.edit(1, { plotId: 'P-2' });
  const otherFarms = [...office.farms, {
    ...FARMS[0], id: 'c3', siteId: 'third', plotId: 'P-3',
  }];
  const [header, first] = office.export().split('\r\n');
  const renamedTo = (plotId) => new Register('other')
    .preview(`${header}\n${first.replace('P-1', plotId)}`, { otherSites: 'update' }, { otherFarms }).rows[0];
  expect(renamedTo('p-2')).toMatchObject({ status: 'invalid', findings: [{ code: 'id-conflict', variant: 'taken' }] });
  expect(renamedTo('P-3')).toMatchObject({ status: 'update', farm: { plotId: 'P-3' } });
});

describe.each(['csv', 'geojson'])('the trip to a phone and back, as %s and without plot IDs', (format) => {
  let phone;
  beforeEach(() => {
    phone = new Register('phone');
    phone.import(office.export(format));
  });

  test('updates the originals, twice, and keeps what the office changed meanwhile', () => {
    office.edit(0, { farmerName: 'Ama' });
    phone.edit(0, { ...WALKED, unwalkedSides: [WALKED.polygon.slice(0, 2)] });
    expect(statusesOf(office.import(phone.export(format)))).toEqual(['update', 'unchanged']);
    expect(office.farms[0]).toMatchObject({ id: 'a1', farmerName: 'Ama', findings: [{ code: 'side-not-walked' }] });

    const firstReturn = phone.export(format);
    phone.edit(0, { polygon: rectangle(-50, -50, 120, 110), capturedAt: '2026-04-02T10:00:00.000Z' });
    office.import(phone.export(format));
    office.import(firstReturn);
    expect(office.farms).toMatchObject([{ farmerName: 'Ama', polygon: phone.farms[0].polygon }, { id: 'b2' }]);
  });

  test('brings the office\'s changes to the phone, and leaves its unsent walk', () => {
    phone.edit(0, WALKED);
    office.edit(0, { farmerName: 'Ama' });
    phone.import(office.export(format));
    office.edit(0, { farmerName: 'Ama Serwaa' });
    phone.import(office.export(format));
    expect(phone.farms).toMatchObject([{ farmerName: 'Ama Serwaa', geometryType: 'polygon' }, {}]);
  });

  test('adds a farm that is new on the phone once, and no farm that the office deleted', () => {
    phone.save(farmOf('c3', { point: [-2.471234, 6.211234] }));
    office.farms.shift();
    expect(statusesOf(office.import(phone.export(format)))).toEqual(['deleted', 'unchanged', 'valid']);
    phone.edit(2, { farmerName: 'Yaw' });
    expect(statusesOf(office.import(phone.export(format)))).toEqual(['deleted', 'unchanged', 'update']);
  });
});

describe('an old export with own columns', () => {
  let old;
  beforeEach(() => {
    office.import('id,Phone,Joined\na1,0244,2019');
    old = office.export('csv', { ownHeaders: ['Phone', 'Joined'] });
    office.import('id,Phone,member_id\na1,0555,00456');
  });

  test('takes the column that was corrected, and leaves the one that changed since', () => {
    office.import(old.replace(',2019', ',2020'));
    expect(office.farms[0].ownColumns).toEqual({ Phone: '0555', Joined: '2020' });
  });

  test('undoes nothing after a spreadsheet dropped its zeros', () => {
    expect(statusesOf(office.preview(old.replace(',0244,', ',244,').replace(',00123,', ',123,')))).toEqual(['unchanged', 'unchanged']);
  });

  test('undoes nothing without its id column', () => {
    expect(statusesOf(office.preview(old.replace(/^(\ufeffid|a1|b2),/gm, '')))).toEqual(['unchanged', 'unchanged']);
  });

  test('carries no digest of a column that was not exported', () => {
    const before = office.export();
    office.import('id,Phone\na1,0999');
    expect(office.export()).toBe(before);
  });
});

test('a second agent\'s return does not overwrite the first\'s unasked', () => {
  const [first, second] = ['Uru', 'Béyo'].map((village) => {
    const phone = new Register('phone');
    phone.import(csv);
    phone.edit(0, { village });
    return phone.export();
  });
  office.import(first);
  expect(staysOf(office.import(second).rows[0])).toEqual(['village both']);
});
