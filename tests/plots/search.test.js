import fc from 'fast-check';
import { productionPlaceOf } from '../../src/plots/formats/export/euNames';
import { searchFarms } from '../../src/plots/search/searchFarms';
import { naturalKey, sortInSteps } from '../../src/plots/search/sortInSteps';
import { finish } from '../../src/plots/steps';

const register = (list) => list.map((fields, index) => ({
  id: `${(0xa1b2c3d0 + index).toString(16)}-0000-4000-8000-000000000000`, farmerName: 'Yaw Boateng', ...fields,
}));

const search = (farms, query, name = 'plotId') => {
  const { farms: found, missing } = finish(searchFarms(farms, query));
  return { found: found.map((farm) => farm[name]).sort(), missing };
};

describe('by words', () => {
  const farms = register([
    { farmerName: 'Ama Mensah', village: 'Kibo' },
    { farmerName: 'Kofi Mensah', village: 'Tamale' },
    { farmerName: 'Esi Mensah', village: 'Amasaman' },
    { farmerName: 'Awa N\'Guessan', ownColumns: { Phone: '024 555 0199', Certification: 'Fairtrade' } },
    { farmerName: 'Aïcha Koné', memberId: 'KB-00123', district: 'Juaboso' },
    { farmerName: 'สมชายใจดี' },
  ]);

  test.each([
    ['Ama Mensah', ['Ama Mensah']],
    ['mensah, ama', ['Ama Mensah']],
    ['mensah tam', ['Kofi Mensah']],
    ['ama', ['Ama Mensah', 'Esi Mensah']],
    ['Awa Mensah', []],
    ['kone aicha juab', ['Aïcha Koné']],
    ['nguessan', ['Awa N\'Guessan']],
    ['N’Guessan', ['Awa N\'Guessan']],
    ['fairtrade', ['Awa N\'Guessan']],
    ['0245550199', ['Awa N\'Guessan']],
    ['024 555 0199', ['Awa N\'Guessan']],
    ['kb-001', ['Aïcha Koné']],
    ['123', ['Aïcha Koné']],
    ['ใจดี', ['สมชายใจดี']],
    ['a1b', []],
  ])('"%s"', (query, found) => {
    expect(search(farms, query, 'farmerName')).toEqual({ found, missing: null });
  });

  test('"Ama Mensah" is not found in Tamale even when she is not in the site', () => {
    expect(search(farms.slice(1, 2), 'Ama Mensah').found).toEqual([]);
  });
});

describe('by codes', () => {
  const farms = register([
    ...['M1-1', 'M1-2', 'M1-10', 'M11-1', 'M2-1', 'M2-2'].map((plotId) => ({ plotId, memberId: plotId.split('-')[0] })),
    { plotId: 'GH 07/A' },
  ]);

  test.each([
    ['M1-1', ['M1-1'], []],
    ['m1-10', ['M1-10'], []],
    ['M1-11', [], ['M1-11']],
    ['M2', ['M2-1', 'M2-2'], []],
    ['M1-1, M2-2;M1-1', ['M1-1', 'M2-2'], []],
    ['M1-1\r\nM2-2\n', ['M1-1', 'M2-2'], []],
    ['["M1-1","M2-2"]', ['M1-1', 'M2-2'], []],
    ['« M1‑1 » et M2–2.', ['M1-1', 'M2-2'], []],
    ['M1-1/M2-2', ['M1-1', 'M2-2'], []],
    ['gh 07/a, GH 08/A, M1-2', ['GH 07/A', 'M1-2'], ['GH 08/A']],
    ['GH07/A', ['GH 07/A'], []],
    ['1. M1-1 0. M2-1', ['M1-1', 'M2-1'], []],
    ['M1-1, M2', ['M1-1', 'M2-1', 'M2-2'], []],
    ['Kofi Koné (M2), plot M2-1', ['M2-1'], []],
    ['Hello, on 12 March 2026 we rejected 3 plots: 1. M1-1 2. "M9-9" 3. M2-1. Thanks!', ['M1-1', 'M2-1'], ['M9-9']],
    ['rejected:M1-1M9-9M1-10M2-2Thanks', ['M1-1', 'M1-10', 'M2-2'], ['M9-9']],
    ['M1-1A, M1-1-2, XM1-1, M2-1', ['M2-1'], ['M1-1A', 'M1-1-2', 'XM1-1']],
    ['Plots X-77 and X-78 were refused', [], ['X-77', 'X-78']],
  ])('%j', (query, found, missing) => {
    expect(search(farms, query)).toEqual({ found, missing });
  });

  test('a missing M1-1 does not bring M1-10', () => {
    expect(search(farms.slice(1), 'M1-1')).toEqual({ found: [], missing: ['M1-1'] });
  });

  test('the EU file\'s ProductionPlace finds its plot, also after the plot is given an ID', () => {
    const plain = register([{ village: 'Asempa' }, { village: 'Asempa' }, {}]);
    const places = [plain[1], plain[2]].map((farm) => productionPlaceOf(farm, 'North Ridge'));
    const expected = { found: [plain[1].id, plain[2].id], missing: [] };
    expect(search(plain, places.join('\n'), 'id')).toEqual(expected);
    expect(search(plain, places.join(''), 'id')).toEqual(expected);
    expect(search(plain.map((farm, at) => ({ ...farm, plotId: `P${at}` })), places.join(), 'id')).toEqual(expected);
    expect(search(plain, 'Asempa 0badc0de')).toEqual({ found: [], missing: ['0badc0de'] });
  });

  test('plain numbers are told from the counts and dates around them', () => {
    const numbered = register(['3', '12', '17', '170', '2026'].map((plotId) => ({ plotId })));
    expect(search(numbered, '17').found).toEqual(['17']);
    expect(search(numbered, 'On 12 March 2026 these 3 plots failed: 17, 170 and 999.'))
      .toEqual({ found: ['17', '170'], missing: ['999'] });
  });
});

describe('sorting', () => {
  test('texts sort as people read them, and empty ones last in both directions', () => {
    const texts = ['M1-10', null, 'Émile', 'm1-2', 'Zoé', 'eric'];
    expect(finish(sortInSteps(texts, naturalKey))).toEqual(['Émile', 'eric', 'm1-2', 'M1-10', 'Zoé', null]);
    expect(finish(sortInSteps(texts, naturalKey, true))).toEqual(['Zoé', 'M1-10', 'm1-2', 'eric', 'Émile', null]);
  });

  test('a long list comes out as the built-in stable sort gives it', () => {
    const items = fc.sample(fc.nat(50), { numRuns: 5001, seed: 1 }).map((key, at) => ({ key, at }));
    const sorted = finish(sortInSteps(items, ({ key }) => key, true));
    expect(sorted).toEqual(items.toSorted((a, b) => b.key - a.key));
  });
});
