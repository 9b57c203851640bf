import {
  farmsOf, previewOf, valuesOf, withColumn,
} from './support/files';
import { HOME, codesOf } from './support/shapes';

const square = ([lon, lat]) => [[0, 0], [9, 0], [9, 9], [0, 9], [0, 0]]
  .map(([east, north]) => [lon + east / 1e4, lat + north / 1e4].map((degrees) => Number(degrees.toFixed(6))));
const RING = square(HOME);
const SUMATRA = [101.447779, 0.507068];
const turned = (ring) => ring.map(([lon, lat]) => [lat, lon]);
const file = (header, ...rows) => [`farmer_name\tsize\t${header}`, ...rows.map((row, index) => `Grower ${index}\t1\t${row}`)].join('\n');
const asked = (...args) => previewOf(...args).questions.filter(({ isSettled }) => !isSettled);
const siteAt = (place) => farmsOf(file('point', `POINT (${place.join(' ')})`)).map((farm) => ({ ...farm, id: 'known' }));

describe('the order of pairs', () => {
  const FORMS = [
    (ring) => ring.join(';'),
    (ring) => ring.map((pair) => pair.join(', ')).join('; '),
    (ring) => ring.map((pair) => pair.join(' ')).join(';'),
    (ring) => ring.map((pair) => pair.join(' ')).join(', '),
    (ring) => ring.map((pair) => pair.join(' ')).join(';').replaceAll('.', ','),
    (ring) => ring.map((pair) => `${pair},210`).join(';'),
    (ring) => ring.join(' '),
    (ring) => ring.join('|'),
    (ring) => ring.map((pair) => `(${pair.join(', ')})`).join(', '),
    (ring) => `[${ring.map((pair) => `(${pair.join(', ')})`).join(', ')}]`,
    (ring) => ring.map((pair) => `[${pair}]`).join(''),
    (ring) => `((${ring.map((pair) => pair.join(' ')).join(', ')}))`,
  ];

  test.each(FORMS.map((write) => [write(RING), write]))('is asked for %s', (cell, write) => {
    expect(valuesOf(file('polygon', cell), 'polygon')).toEqual(['order-ambiguous']);
    expect(valuesOf(file('polygon', cell), 'polygon', { pairOrder: 'lon-lat' })).toEqual([RING]);
    expect(valuesOf(file('polygon', write(turned(RING))), 'polygon', { pairOrder: 'lat-lon' })).toEqual([RING]);
  });

  test('once, with both places, and stays asked when answered', () => {
    const text = file('polygon', RING.join(';'), RING.join(';'));
    const question = { choice: 'pairOrder', count: 2, readings: { 'lon-lat': HOME, 'lat-lon': turned([HOME])[0] } };
    expect(asked(text)).toMatchObject([{ ...question, answer: null }]);
    expect(asked(text, { pairOrder: 'lon-lat' })).toMatchObject([{ ...question, answer: 'lon-lat' }]);
  });

  test.each([
    ['the header', file('Boundary (lon, lat)', RING.join(';')), RING],
    ['the header, even in JSON', file('Boundary (lat, lon)', JSON.stringify(turned(RING))), RING],
    ['the range', file('polygon', square(SUMATRA).join(';')), square(SUMATRA)],
    ["the row's latitude and longitude", file('lat\tlon\tpolygon', `6.2049\t-2.4871\t${RING.join(';')}`), RING],
    ["the row's point cell", file('GPS\tpolygon', `6.2049 -2.4871 210 4\t${RING.join(';')}`), RING],
  ])('is settled by %s', (_, text, ring) => {
    expect(valuesOf(text, 'polygon')).toEqual([ring]);
    expect(asked(text)).toEqual([]);
  });

  test("is settled by the site's farms, unless both places lie as near", () => {
    const polygonAt = (ring, place) => previewOf(file('polygon', ring.join(';')), {}, siteAt(place)).rows[0].farm?.polygon;
    expect(polygonAt(RING, [-2.3, 6.4])).toEqual(RING);
    expect(polygonAt(turned(RING), [-2.3, 6.4])).toEqual(RING);
    expect(polygonAt(RING, [36.9, -0.5])).toBeUndefined();
    expect(polygonAt(square([6.9, 7.1]), [7, 7.05])).toBeUndefined();
  });

  test('one slip does not turn a column', () => {
    const text = file('GPS', '6.204517, -2.487631', '6.214517, -2.487631', '96.224517, -2.487631');
    expect(valuesOf(text, 'latitude')).toEqual([6.204517, 6.214517, 'out-of-range']);
  });

  test('single pairs are latitude first until something says otherwise', () => {
    const text = file('GPS', String(HOME));
    expect(asked(text)).toMatchObject([{ choice: 'pairOrder', answer: 'lat-lon' }]);
    expect(valuesOf(text, 'longitude', { pairOrder: 'lon-lat' })).toEqual([HOME[0]]);
    expect(previewOf(text, {}, siteAt([-2.3, 6.4])).rows[0].farm.longitude).toBe(HOME[0]);
    expect(valuesOf(file('GPS', String(SUMATRA)), 'longitude')).toEqual([SUMATRA[0]]);
  });

  test("a point of the usual order does not outweigh the user's answer", () => {
    const text = file('GPS\tpolygon', `${HOME}\t${RING.join(';')}`);
    expect(valuesOf(text, 'polygon', { pairOrder: 'lon-lat' })).toEqual([RING]);
  });
});

describe('the letter O', () => {
  const longitudesOf = (headers, cells, choices) => valuesOf(
    [`${headers};size`, ...cells.map((cell, index) => `Grower ${index};0,552234;${cell};1`)].join('\n'),
    'longitude',
    {
      columns: {
        farmer_name: 0, latitude: 1, longitude: 2, size: 3,
      },
      ...choices,
    },
  );

  test.each([
    ['Name;Breite;Länge (O)', ['36,941234'], [36.941234]],
    ['Name;Breite;Longitude', ['36,941234° O'], [36.941234]],
    ['Naam;Breedte;Lengte', ['O 36,941234'], [36.941234]],
    ['Nom;Latitude;Longitude (O)', ['6,543234'], [-6.543234]],
    ['Nombre;Y;X', ['76,971631O'], [-76.971631]],
    ['name;lat;lon', ['0,541234 O', '0,541234 W'], [0.541234, -0.541234]],
    ['name;lat;lon', ['36,941234 O'], ['position-unreadable']],
  ])('under %s, %j are %j', (headers, cells, longitudes) => {
    expect(longitudesOf(headers, cells)).toEqual(longitudes);
  });

  test('means what the user says, also in a point cell', () => {
    expect(longitudesOf('Nom;Latitude;Longitude', ['36,941234 O'], { letterO: 'east' })).toEqual([36.941234]);
    expect(valuesOf(file('GPS', '0°33\'08"S 36°56\'24"O'), 'longitude', { letterO: 'east' })).toEqual([36.94]);
  });
});

describe('the decimal mark', () => {
  const sizes = (...cells) => withColumn('size', cells, '');

  test('is asked once for a column', () => {
    const text = sizes('1,234', '2,500', '3');
    expect(asked(text)).toMatchObject([{ choice: 'decimalMark', count: 2, readings: { point: 1234, comma: 1.234 } }]);
    expect(valuesOf(text, 'declaredSize', { decimalMark: 'comma' })).toEqual([1.234, 2.5, 3]);
    expect(valuesOf(text, 'declaredSize', { decimalMark: 'point' })).toEqual([1234, 2500, 3]);
  });

  test.each([
    'name;lat;lon;size\nAma;6,204517;-2,487631;2,345',
    'name;GPS;size\nAma;6,204517 -2,487631;2,345',
    'farmer_name;latitude;longitude;size;export_key\nAma;;;2,345;',
  ])('is the comma in %j', (text) => {
    expect(valuesOf(text, 'declaredSize', { keepRefused: true })).toEqual([2.345]);
  });

  test('a reading in thousands can be changed', () => {
    expect(asked(sizes('1.234', '2,5'))).toMatchObject([{ answer: 'comma' }]);
    expect(valuesOf(sizes('1.234', '2,5'), 'declaredSize', { decimalMark: 'point' })).toEqual([1.234, 2.5]);
  });

  test('a size corrected from 1234 to 1.234 is a change', () => {
    const text = (size) => `plot_id,name,lat,lon,size\nP-1,Ama,6.204517,-2.487631,${size}`;
    const site = farmsOf(text(1234)).map((farm) => ({ ...farm, id: 'known' }));
    expect(previewOf(text('1.234'), {}, site).rows).toMatchObject([{ status: 'update', farm: { declaredSize: 1.234 } }]);
  });
});

test('an unclear date is left out with a warning, until its order is given', () => {
  const text = withColumn('commodity;date', ['cocoa;03/04/2026']);
  const [row] = previewOf(text).rows;
  expect([row.status, row.farm.capturedAt, codesOf(row)]).toEqual(['valid', null, ['date-ambiguous']]);
  expect(valuesOf(text, 'capturedAt', { dateOrder: 'day-first' })).toEqual(['2026-04-03T00:00:00.000Z']);
  expect(valuesOf(text, 'capturedAt', { dateOrder: 'month-first' })).toEqual(['2026-03-04T00:00:00.000Z']);
});

test.each([
  ['words', 'crop', 'Kaffee', 'commodity', 'other', 'coffee'],
  ['countryWords', 'country', 'Congo', 'country', null, 'CD'],
  ['unitWords', 'unit', 'Hktr', 'sizeUnit', 'unit-unknown', 'ha'],
])('%s are assigned in any spelling', (choice, header, word, field, before, meaning) => {
  const text = withColumn(header, [word, word.toUpperCase(), 'constructor']);
  expect(asked(text)).toMatchObject([{ choice, word, count: 2 }, { word: 'constructor', answer: null }]);
  expect(valuesOf(text, field, { [choice]: { [word.toLowerCase()]: meaning } }))
    .toEqual([meaning, meaning, before]);
});
