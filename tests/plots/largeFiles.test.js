// Large files are opened in pieces, and no cut may show in what is read.
import { openTable } from '../../src/plots/formats/table/openTable';
import { collectionOf, tableOf } from './support/files';

const COUNT = 4000;
const NAMES = Array.from({ length: COUNT }, (_, index) => `Aïcha Koné ${index}`);
const POINT = { type: 'Point', coordinates: [-2.487631, 6.204517] };

const cellsOf = (text) => tableOf(text).rows.map(({ cells }) => cells);

function problemOf(text) {
  try {
    tableOf(text);
  } catch (problem) {
    return problem;
  }
  return null;
}

describe('GeoJSON', () => {
  const plain = (extra) => collectionOf(NAMES.map((name) => [{ name }, POINT]), extra);
  const expected = NAMES.map((name) => [POINT, name]);

  const visits = Array.from({ length: 40 }, (_, id) => (id % 2 ? { id } : { type: 'audit' }));
  const withVisits = collectionOf(NAMES.map((name) => [{ name, visits }, POINT]));
  const bareList = JSON.stringify(JSON.parse(plain()).features);

  test.each([
    ['as a collection', plain()],
    ['indented', JSON.stringify(JSON.parse(plain()), null, 2)],
    ['as a bare list', bareList],
    ['with lists of objects in its features', withVisits],
  ])('is parsed in several pieces, %s', (_, text) => {
    const parse = jest.spyOn(JSON, 'parse');
    Array.from(openTable(text));
    const longest = Math.max(...parse.mock.calls.map(([piece]) => piece.length));
    parse.mockRestore();
    expect(longest).toBeLessThan(text.length / 4);
  });

  test.each([
    ['on one line', plain()],
    ['indented', JSON.stringify(JSON.parse(plain()), null, 2)],
    ['with members after its features', `${plain().slice(0, -1)},"links":[{"id":1},{"id":2}]}`],
    ['after a nested list of features', plain({ source: { features: [{ id: 1 }, { id: 2 }] } })],
    ['after a key that ends like the list', plain({ 'old"features': [{ id: 1 }, { id: 2 }] })],
    ['as a bare list', bareList],
  ])('gives every feature once, %s', (_, text) => {
    expect(cellsOf(text)).toEqual(expected);
    expect(tableOf(text).rows.at(-1).row).toBe(COUNT);
  });

  test.each([
    ['other objects', visits], ['features', Array.from({ length: 40 }, () => ({ type: 'Feature' }))],
  ])('is not cut inside a feature that lists %s', (_, list) => {
    const text = collectionOf(NAMES.map((name) => [{ name, list }, POINT]));
    expect(cellsOf(text)).toEqual(NAMES.map((name) => [POINT, name, list]));
  });

  test('is not cut in a list that follows its features', () => {
    const history = NAMES.map((name) => ({ type: 'Feature', name, note: 'x'.repeat(50) }));
    expect(cellsOf(`${plain().slice(0, -1)},"history":${JSON.stringify(history)}}`)).toEqual(expected);
  });

  test('is refused when it is cut short, or broken at a place that the message gives', () => {
    expect(problemOf(plain().slice(0, -2)).code).toBe('json-broken');
    const broken = plain().replace('Koné 3000"}', 'Koné 3000"!');
    expect(problemOf(broken).params.detail).toContain(String(broken.indexOf('!')));
  });

  test('is refused as a long list of other things', () => {
    expect(problemOf(JSON.stringify(NAMES.map((name) => ({ name, note: 'x'.repeat(50) })))).code).toBe('not-geojson');
  });

  test('is refused for a CRS that follows its features', () => {
    expect(problemOf(`${plain().slice(0, -1)},"crs":{"properties":{"name":"EPSG:32630"}}}`).code).toBe('crs-not-wgs84');
  });
});

test.each(['\n', '\r\n', '\r'])('a CSV with the line end %j gives every row under its own number', (end) => {
  const cells = NAMES.map((name) => [name, '6.204517', '-2.487631', 'x'.repeat(100)]);
  const { rows } = tableOf(['name,latitude,longitude,note', ...cells, ''].join(end));
  expect(rows).toEqual(cells.map((each, index) => ({ row: index + 2, cells: each, fault: null })));
});
