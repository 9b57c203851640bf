import { checkPlot } from '../../src/plots/checks/checkPlot';
import { reviseFarm } from '../../src/plots/checks/revise';
import { readTypedNumber, readTypedPoint, splitPastedPoint } from '../../src/plots/formats/values/typed';
import { MESSAGES } from '../../src/plots/messages';
import {
  HOME, PLOT, codesOf, farmOf, inMetres, rectangle,
} from './support/shapes';

const check = (fields) => checkPlot({
  ...PLOT, point: HOME, declaredSize: 2, ...fields,
});
const HECTARE = rectangle(0, 0, 100, 100);

test.each([
  [{}, []],
  [{ declaredSize: 4 }, []],
  [{ declaredSize: 4.0001 }, ['polygon-required']],
  [{ declaredSize: 40000, sizeUnit: 'm2' }, []],
  [{ declaredSize: 9.88, sizeUnit: 'acre' }, []],
  [{ declaredSize: 9.89, sizeUnit: 'acre' }, ['polygon-required']],
  [{ declaredSize: 120, commodity: 'cattle' }, []],
  [{ declaredSize: 1, sizeUnit: 'm2' }, []],
  [{ declaredSize: 0.9, sizeUnit: 'm2' }, ['area-too-small']],
  [{ polygon: HECTARE, declaredSize: 1.24 }, []],
  [{ polygon: HECTARE, declaredSize: 1.26 }, ['size-mismatch']],
  [{ polygon: HECTARE, declaredSize: 0.83 }, ['size-mismatch']],
  [{ point: [-2.4876, 6.2045] }, ['low-precision']],
  [{ point: [-2.4876, 6.20451] }, []],
  [{ point: [-2.4876, 6.2045], source: 'captured' }, []],
  [{ lowAccuracy: true, accuracyM: 44 }, ['low-accuracy']],
  [{ commodity: null }, ['commodity-missing']],
  [{ farmerName: '🌱'.repeat(120) }, []],
])('%j is stored with %j', (fields, codes) => {
  expect(codesOf(check(fields).farm)).toEqual(codes);
});

test.each([
  [{ farmerName: ' ' }, 'name-missing'],
  [{ farmerName: 'a'.repeat(121) }, 'name-too-long'],
  [{ village: 'a'.repeat(1001) }, 'text-too-long'],
  [{ point: null }, 'position-missing'],
  [{ point: [NaN, 6] }, 'position-unreadable'],
  [{ point: [181, 6] }, 'out-of-range'],
  [{ point: [0.0000004, 0] }, 'null-island'],
  [{ declaredSize: null }, 'size-missing'],
  [{ declaredSize: 0 }, 'size-invalid'],
  [{ declaredSize: NaN, polygon: HECTARE }, 'size-invalid'],
  [{ sizeUnit: 'constructor' }, 'unit-unknown'],
])('%j is refused as %s', (fields, code) => {
  expect(check(fields)).toMatchObject({ farm: null, findings: [{ code }] });
});

test('a large point is stored with an error in the words of the badge', () => {
  expect(check({ declaredSize: 6 }).farm)
    .toMatchObject({ validation: 'error', validationNotes: ['Polygon required over 4 ha'] });
  expect(MESSAGES['self-intersection']).toMatch(/^Boundary crosses itself/);
});

test('out of range says so only when a swap would fit', () => {
  expect(check({ point: [-2.5, 110.4] }).findings[0].mend).toBe('swap');
  expect(check({ point: [110.4, 95] }).findings[0].mend).toBeUndefined();
});

test('a boundary gives the position, and the size when there is none', () => {
  const { farm } = check({ polygon: rectangle(-50, -50, 100, 100), declaredSize: null, sizeUnit: 'acre' });
  expect(farm).toMatchObject({
    geometryType: 'polygon', longitude: HOME[0], latitude: HOME[1], sizeUnit: 'ha',
  });
  expect(farm.declaredSize).toBeCloseTo(1, 2);
});

test('"other" with the name of a covered commodity is that commodity', () => {
  expect(check({ commodity: 'other', commodityOther: 'Cacao' }).farm).toMatchObject({ commodity: 'cocoa', commodityOther: null });
  expect(check({ commodity: 'other', commodityOther: 'Maize' }).farm).toMatchObject({ commodity: 'other', commodityOther: 'Maize' });
});

test('revising keeps the record and the findings that still hold', () => {
  const farm = farmOf('a', { commodity: null, lowAccuracy: true, declaredSize: 6 });
  const revised = reviseFarm(farm, { declaredSize: 3 }).farm;
  expect(revised).toMatchObject({ id: 'a', capturedAt: farm.capturedAt, validation: 'warning' });
  expect(codesOf(revised)).toEqual(['low-accuracy', 'commodity-missing']);
});

describe('typed values', () => {
  test.each([['4,8', 4.8], ['1,234', 1.234], ['1.234', 1.234], ['12 500', 12500], [' ', null], ['2x', NaN], ['0x10', NaN]])(
    'number %j',
    (text, number) => expect(readTypedNumber(text)).toBe(number),
  );

  test.each([
    ['6,204517', '−2,487631'], ['6.204517° N', '2.487631° W'], ['6°12\'16.26"N', 'O 2°29′15,47″'], ['6 12.271 N', '-2:29:15.47'],
  ])('point %s %s', (lat, lon) => {
    const { point } = readTypedPoint(lat, lon);
    expect(point[0]).toBeCloseTo(HOME[0], 5);
    expect(point[1]).toBeCloseTo(HOME[1], 5);
  });

  test.each(['6.2 E', '-6.2 N', '6°61\'', '6.204.517', '6 204517', '6 20'])('latitude %s is unreadable', (lat) => {
    expect(readTypedPoint(lat, '2').finding.code).toBe('position-unreadable');
  });

  test.each([
    ['6.2045, -2.4876', ['6.2045', '-2.4876']],
    ['(6.2045,-2.4876)', ['6.2045', '-2.4876']],
    ['6,2045; -2,4876', ['6,2045', '-2,4876']],
    ['6,2045, 2,4876', ['6,2045', '2,4876']],
    ['6°12\'16"N 2°29\'15"W', ['6°12\'16"N', '2°29\'15"W']],
    ['2.4876W 6.2045N', ['6.2045N', '2.4876W']],
    ['6,2045', null],
    ['6° 12\'', null],
  ])('pasted %s', (text, halves) => expect(splitPastedPoint(text)).toEqual(halves));
});

test('a boundary that cannot be cut at 180° is an error, not Ready', () => {
  const polygon = [
    [179.99, 1], [-179.99, 1.000003], [-179.99, 1.019997], [179.99, 1.02], [179.99, 1.015],
    [179.996, 1.019999], [179.993, 1.01], [179.996, 1.000001], [179.99, 1.005],
  ];
  const { farm } = checkPlot({ farmerName: 'Mere', commodity: 'cocoa', polygon });
  expect([farm.validation, farm.findings.at(-1).code]).toEqual(['error', 'not-cut-at-180']);
});

describe('a revised farm', () => {
  const spiked = inMetres([[0, 0], [100, 0], [400, 5], [100, 10], [100, 100], [0, 100]]);

  test.each([['sound', HECTARE], ['spiked', spiked]])('with a %s boundary is as if checked anew', (_, polygon) => {
    const { farm } = check({ polygon, declaredSize: null });
    [{ village: 'Kibo' }, { declaredSize: 9 }, { polygon: rectangle(0, 0, 50, 100) }].forEach((changes) => {
      expect(reviseFarm(farm, changes)).toEqual(check({ polygon, declaredSize: null, ...changes }));
    });
  });

  test('is measured again if older rules measured it', () => {
    const { farm } = check({ polygon: HECTARE });
    expect(reviseFarm({ ...farm, rules: 1, computedAreaHa: 7 }, {}).farm).toEqual(farm);
  });
});
