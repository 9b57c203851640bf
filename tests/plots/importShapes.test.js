import fc from 'fast-check';
import { checkPlot } from '../../src/plots/checks/checkPlot';
import { wrapLongitude } from '../../src/plots/geometry/coordinates';
import {
  SITE, collectionOf, exportOf, farmsOf, previewOf, tableOf, valuesOf,
} from './support/files';
import { HOME, holds } from './support/shapes';

const RING = [HOME, [-2.486727, 6.204517], [-2.486727, 6.205421], [-2.487631, 6.205421], HOME];
const POLYGON = { type: 'Polygon', coordinates: [RING] };
const wkt = (altitude = '') => RING.map((corner) => corner.join(' ') + altitude).join(', ');
const latFirst = (tail) => RING.map(([lon, lat]) => `${lat} ${lon}${tail}`);
const inCell = (cell, header = 'polygon') => `farmer_name,size,${header}\nAma,1,"${cell.replaceAll('"', '""')}"`;
const positionOf = ({ longitude, latitude }) => [longitude, latitude];

test.each([
  JSON.stringify(RING),
  JSON.stringify(RING.slice(0, -1).map((corner) => [...corner, 210]), null, 1),
  JSON.stringify([RING]),
  JSON.stringify(RING.map((corner) => corner.map(String))),
  JSON.stringify(POLYGON),
  JSON.stringify({ type: 'Feature', geometry: { type: 'MultiPolygon', coordinates: [[RING]] } }),
  JSON.stringify(POLYGON).replaceAll('"', "'"),
  `POLYGON ((${wkt()}))`,
  `SRID=4326;polygon((${wkt()}))`,
  `POLYGON Z ((${wkt(' 210.5')}))`,
  `MultiPolygonZ (((${wkt(' 0')})))`,
  latFirst(' 210.0 4.5').join(';'),
  `${latFirst(' 0 0').join('; ')};`,
  RING.map((corner) => `${corner},0`).join(' '),
  RING.map((corner) => `${corner.join(', ')}, 210.5`).join('\n'),
  `<Polygon><outerBoundaryIs><LinearRing><coordinates>\n${RING.join(' ')}\n</coordinates></LinearRing></outerBoundaryIs></Polygon>`,
  JSON.stringify(RING.map(([lng, lat]) => ({ lat, lng }))),
  RING.map(([lon, lat]) => `${-lon}W ${lat}N`).join('; '),
])('boundary %s', (cell) => {
  expect(valuesOf(inCell(cell), 'polygon')).toEqual([RING]);
});

test.each([
  '6.204517,-2.487631', '6.204517 -2.487631 210.0 4.5', '6,204517; -2,487631', '6.204517°N, 2.487631°W',
  'POINT (-2.487631 6.204517)', 'Point Z (-2.487631 6.204517 3)', '[-2.487631, 6.204517]', '[[-2.487631, 6.204517]]',
])('point %s', (cell) => {
  expect(['point', 'polygon'].map((header) => positionOf(farmsOf(inCell(cell, header))[0]))).toEqual([HOME, HOME]);
});

test.each([
  [`POLYGON ((${wkt()}), (${wkt()}))`, 'has-hole'],
  [`MULTIPOLYGON (((${wkt()})), ((${wkt()})))`, 'multi-part'],
  [`LINESTRING (${wkt()})`, 'geometry-type'],
  ['{"type":"GeometryCollection","geometries":[]}', 'geometry-type'],
  ['POLYGON EMPTY', 'position-missing'],
  ['[]', 'position-missing'],
  [`POLYGON ((${wkt()}`, 'position-unreadable'],
  [`POLYGON ((${wkt()}, 7))`, 'position-unreadable'],
  ['[[1,2],[3,null],[5,7]]', 'position-unreadable'],
  ['[[1,2],[3,""],[5,7]]', 'position-unreadable'],
  ['behind the school', 'position-unreadable'],
  ['5,78', 'position-unreadable'],
  ['POLYGON ((797494 5827326, 797527 5827323, 797578 5827390))', 'out-of-range'],
  [`${'['.repeat(50000)}${']'.repeat(50000)}`, 'position-unreadable'],
  [`POLYGON ${'('.repeat(50000)}${')'.repeat(50000)}`, 'position-unreadable'],
].map(([cell, code]) => [code, cell]))('refuses a cell as %s', (code, cell) => {
  expect(valuesOf(inCell(cell), 'polygon')).toEqual([code]);
});

describe('a shape that cannot be used is kept', () => {
  const keptText = (cell, choices) => (
    farmsOf(inCell(cell), { keepRefused: true, ...choices })[0].unreadShape.text
  );

  test.each([
    [`POLYGON ((${wkt()}), (${wkt()}))`, { type: 'Polygon', coordinates: [RING, RING] }],
    [JSON.stringify([[RING], [RING]]), { type: 'MultiPolygon', coordinates: [[RING], [RING]] }],
    [`linestring (${wkt()})`, { type: 'LineString', coordinates: RING }],
    ['MULTIPOINT ((1 2), (3 4))', { type: 'MultiPoint', coordinates: [[1, 2], [3, 4]] }],
    [`GEOMETRYCOLLECTION (POINT (1 2), POLYGON ((${wkt()})))`,
      { type: 'GeometryCollection', geometries: [{ type: 'Point', coordinates: [1, 2] }, POLYGON] }],
  ])('as GeoJSON: %s', (cell, geometry) => {
    expect(JSON.parse(keptText(cell))).toEqual(geometry);
  });

  test('swapped with its file', () => {
    expect(JSON.parse(keptText('LINESTRING (1 2, 3 4)', { swapAxes: true })).coordinates).toEqual([[2, 1], [4, 3]]);
  });

  test('or else as it was written', () => {
    expect(keptText('behind the school')).toBe('behind the school');
  });
});

describe('a plot that was cut at 180°', () => {
  const euTextOf = (farm) => exportOf('eu', [{ ...farm, id: 'farm', siteId: SITE.id }]).files[0]?.text;
  const farmOf = (polygon) => checkPlot({
    farmerName: 'Ama', commodity: 'cocoa', country: 'FJ', polygon,
  }).farm;

  test('is one plot again, with the corners that it had', () => {
    const farm = farmOf([
      [179.999123, -16.8012], [-179.999345, -16.801567], [-179.999456, -16.800123], [179.999234, -16.8003],
    ]);
    const [again] = farmsOf(euTextOf(farm));
    expect(new Set(again.polygon.map(String))).toEqual(new Set(farm.polygon.map(String)));
  });

  test('whatever its shape', () => {
    const reaches = fc.array(fc.integer({ min: 100, max: 2000 }), { minLength: 5, maxLength: 14 });
    holds(fc.property(reaches, fc.integer({ min: -900, max: 900 }), (lengths, offset) => {
      const farm = farmOf(lengths.map((length, index) => {
        const angle = (2 * Math.PI * index) / lengths.length;
        const [east, north] = [offset + length * Math.cos(angle), length * Math.sin(angle)];
        return [wrapLongitude(180 + east / 1e6), north / 1e6 - 16.8];
      }));
      const text = farm && euTextOf(farm);
      fc.pre(Boolean(text));
      expect(farmsOf(text)[0].computedAreaHa / farm.computedAreaHa).toBeCloseTo(1, 1.7);
    }), 300);
  });

  test('but parts that only lie on either side stay parts', () => {
    const part = (lon, lat) => `((180 ${lat}, ${lon} ${lat}, ${lon} ${lat + 0.001}, 180 ${lat + 0.001}, 180 ${lat}))`;
    const cell = `MULTIPOLYGON (${part(179.999, 1)}, ${part(-179.999, 2).replaceAll('180', '-180')})`;
    expect(valuesOf(inCell(cell), 'polygon')).toEqual(['multi-part']);
  });
});

test("a geoshape's worst fix is its accuracy", () => {
  const cell = RING.map(([lon, lat], index) => `${lat} ${lon} 210 ${index === 2 ? 80 : 4}`).join(';');
  expect(farmsOf(inCell(cell))).toMatchObject([{ accuracyM: 80, lowAccuracy: true }]);
});

test('a broken boundary does not fall back to the point beside it', () => {
  expect(valuesOf('name,lat,lon,size,polygon\nAma,6.204517,-2.487631,1,"[[-2.48,6.2],[-2.4"', 'polygon'))
    .toEqual(['position-unreadable']);
});

describe('axes', () => {
  const own = {
    name: 'Ama', size: 1, latitude: 6.2049, longitude: -2.4871,
  };
  const swapped = { type: 'Polygon', coordinates: [RING.map(([lon, lat]) => [lat, lon])] };

  test("a row's own latitude and longitude turn its geometry round", () => {
    const point = { type: 'Point', coordinates: [HOME[1], HOME[0]] };
    const [boundary, pin] = farmsOf(collectionOf([[own, swapped], [own, point]]));
    expect([boundary.polygon, positionOf(pin)]).toEqual([RING, HOME]);
  });

  test('nothing else does, but the switch', () => {
    const text = collectionOf([[{ name: 'Ama' }, swapped]]);
    expect(previewOf(text).centre).toEqual([6.204969, -2.487179]);
    expect(farmsOf(text, { swapAxes: true })[0].polygon).toEqual(RING);
  });

  test.each(['-2.487631 6.204517', '6.204517N 2.487631W', 'POINT (-2.487631 6.204517)'])('a header can give the order of %s', (cell) => {
    expect(farmsOf(inCell(cell, 'GPS (lon/lat)')).map(positionOf)).toEqual([HOME]);
  });

  test('a header can give the hemisphere', () => {
    expect(farmsOf('name,Latitude (N),Longitude (°W),size\nAma,6.204517,2.487631,1').map(positionOf)).toEqual([HOME]);
  });
});

describe('GeoJSON', () => {
  test('may be one feature, a list of them or a bare geometry', () => {
    const feature = { type: 'Feature', properties: null, geometry: POLYGON };
    [feature, [feature], POLYGON].forEach((root) => {
      expect(valuesOf(JSON.stringify(root), 'polygon', { numberPlots: true })).toEqual([RING]);
    });
  });

  test('takes nested, oddly typed and differently cased properties', () => {
    expect(farmsOf(collectionOf([
      [{
        farmer: { name: 'Ama' }, member_id: 17, size: '0,9 ha', crop: ['cacao'],
      }, POLYGON],
      [{
        farmer: { name: 'Kofi' }, MEMBER_ID: 'B', size: 1.125, crop: null,
      }, POLYGON],
    ]))).toMatchObject([
      {
        farmerName: 'Ama', memberId: '17', declaredSize: 0.9, commodity: 'cocoa',
      },
      {
        farmerName: 'Kofi', memberId: 'B', declaredSize: 1.125, commodity: 'other',
      },
    ]);
  });

  test('refuses odd features one by one', () => {
    const features = [null, 7, { properties: { name: 'A' }, geometry: null }, { properties: { name: 'B' }, geometry: POLYGON }];
    expect(previewOf(JSON.stringify({ features })).rows.map((row) => row.status))
      .toEqual(['invalid', 'invalid', 'invalid', 'valid']);
  });

  test('must be in WGS84', () => {
    const inCrs = (name) => () => tableOf(collectionOf([[{}, POLYGON]], { crs: { type: 'name', properties: { name } } }));
    ['urn:ogc:def:crs:OGC:1.3:CRS84', 'EPSG:4326', 'urn:ogc:def:crs:EPSG:6.6:4326', 'http://www.opengis.net/def/crs/EPSG/0/4326']
      .forEach((name) => expect(inCrs(name)).not.toThrow());
    ['urn:ogc:def:crs:EPSG::32630', 'EPSG:3857', 'EPSG:24326'].forEach((name) => expect(inCrs(name)).toThrow(/WGS84/));
  });
});
