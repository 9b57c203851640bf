import { exportOf, previewOf, SITE } from './support/files';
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
const CSV = exportOf('csv', FARMS).files[0].text;
const statusesOf = (text, choices) => previewOf(text, choices, FARMS).rows.map((row) => row.status);

describe('duplicates', () => {
  const text = `name,lat,lon,size
    Aïcha Traoré,6.304517,-2.487631,2
    AI\u0308CHA  traoré,6.304522,-2.487636,3
    Aïcha Traoré,6.304527,-2.487631,2
    Aicha Traore,6.304517,-2.487631,2
    A1,6.204505,-2.4876,2`;

  test('have the same name, in any case, spacing or Unicode form, within 1 m', () => {
    const { rows, counts } = previewOf(text, {}, FARMS);
    expect(rows.map((row) => row.status)).toEqual(['valid', 'duplicate', 'valid', 'valid', 'duplicate']);
    expect(rows[1].findings).toMatchObject([{ params: { row: '2' } }]);
    expect(counts).toEqual({
      valid: 3, needFixing: 0, warned: 3, invalid: 0, duplicate: 2, update: 0,
    });
  });

  test('comparisons show in the row but are not stored in its farm', () => {
    const [row] = previewOf('name,lat,lon,size,crop\nAma,6.204901,-2.485401,1,cocoa', {}, FARMS).rows;
    expect(row).toMatchObject({ validation: 'warning', findings: [{ otherId: 'b2' }], farm: { validation: 'ok' } });
  });
});

describe('an unchanged export changes nothing', () => {
  test.each(['csv', 'geojson'])('as %s, though it was given the country of its site', (format) => {
    const { text } = exportOf(format, FARMS, { sites: [{ ...SITE, country: 'GH' }] }).files[0];
    expect(statusesOf(text, { siteCountry: 'GH' })).toEqual(['duplicate', 'duplicate']);
  });

  test.each(['04/03/2026 09:15', '3/4/26 9:16 AM', '2026-03-04', '46085.38590'])('after a spreadsheet made its dates %s', (date) => {
    const respelt = CSV.replaceAll('2026-03-04T09:15:42.123Z', date).replace('00123', '123').replace("'+233244123456", '2.33244E+11')
      .replace('1.234', '"1,234"')
      .replace('6.204500,-2.487600', '"6,2045","-2,4876"');
    expect(statusesOf(respelt)).toEqual(['duplicate', 'duplicate']);
  });
});

test('a corrected cell updates its farm and leaves the rest as captured', () => {
  const { rows } = previewOf(CSV.replace('Kibo', 'Béyo'), {}, FARMS);
  expect(rows.map((row) => row.status)).toEqual(['update', 'duplicate']);
  expect(rows[0].farm).toEqual({ ...FARMS[0], village: 'Béyo' });
});

test('columns that the file lacks are left alone, the boundary too', () => {
  const { latitude, longitude } = FARMS[1];
  const [row] = previewOf(`id,name,lat,lon,crop\nB2,Kofi,${latitude},${longitude},café`, { unit: 'acre' }, FARMS).rows;
  expect(row.farm).toMatchObject({
    ...FARMS[1], farmerName: 'Kofi', commodity: 'coffee', findings: [{ code: 'low-accuracy' }], validationNotes: [expect.any(String)],
  });
});

test('a new position is no longer the captured one', () => {
  const [row] = previewOf(CSV.replace('6.204500', '6.214517'), {}, FARMS).rows;
  expect(row.farm).toMatchObject({
    id: 'a1', latitude: 6.214517, source: 'imported', accuracyM: null, findings: [],
  });
});

test('a second row with the same id never overwrites the first', () => {
  const first = CSV.split('\r\n')[1];
  const { rows } = previewOf(`${CSV}${first}\r\n${first.replace('Kibo', 'Béyo')}`, {}, FARMS);
  expect(rows.slice(2).map(codesOf)).toEqual([['duplicate'], ['id-repeated']]);
});

test('in another site the same rows are new farms, without ids', () => {
  expect(previewOf(CSV).rows.map((row) => [row.status, row.farm.id])).toEqual(Array(2).fill(['valid', undefined]));
});
