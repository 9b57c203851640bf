import { seededRandom } from '../../bench/sites';
import { fieldLabel, valueText } from '../../src/components/backup/keptText';
import { textFor } from '../../src/i18n/text';
import { withKeptValue } from '../../src/models/merge';
import { received } from '../../src/models/received';
import { surveyFarms } from '../../src/plots/checks/survey';
import { digestOfFarm } from '../../src/plots/farm/digest';
import { FIELDS, searchedTexts } from '../../src/plots/farm/fields';
import { writeExportKey } from '../../src/plots/formats/exportKey';
import { finish } from '../../src/plots/steps';
import { withStoredAccuracy } from '../../src/plots/walk/accuracy';
import { farmFields } from '../storage/support';

const TIME = '2026-01-01T00:00:00Z';
const ODD = [
  null, true, 0, -1, 1e308, '', 'x', '12', [], [null], [[]], [[1, 2]], [[[1, 2], [3, 4]]], {}, { text: 1 }, { toString: 1 },
  [{ toString: 1 }], { text: 'x', finding: { code: 'x', params: { text: { toString: 1 } } } }, { polygon: 'x' },
  { text: 'x', finding: { code: 'size-invalid' } }, [{ code: 'overlap', basis: 'x' }], { point: [1, 2] }, { declaredSize: 'x' },
];
const KEYS = [...new Set([
  ...Object.keys(farmFields(0)), ...FIELDS.flatMap(({ keys }) => keys),
  'ownColumns', 'origin', 'changedAt', 'editIds', 'kept', 'createdAt', 'texts', 'revisions', 'name', 'email',
])];
const FIELD_NAMES = [...FIELDS.map(({ name }) => name), 'own:x', 'siteId', 'deleted', 'name', 'text:members', 'revision:x', 'x'];

test.each(['sites', 'farms', 'lots'])('%s of any shape can be stored, checked and shown', (kind) => {
  const fraction = seededRandom(7);
  const pick = (list) => list[Math.floor(fraction() * list.length)];
  const words = { ...textFor('en'), countryName: String, siteName: String };
  const records = Array.from({ length: 3000 }, (_, index) => {
    const kept = [{
      id: 'a', field: pick(FIELD_NAMES), value: pick(ODD), changedAt: TIME,
    }];
    const odd = Object.fromEntries([1, 2, 3].map(() => [pick(KEYS), pick(ODD)]));
    return received(kind, {
      ...farmFields(index), kept, ...odd, id: `id-${index}`, siteId: 'site', updatedAt: TIME,
    });
  });

  records.forEach((record) => {
    expect(Date.parse(record.createdAt)).not.toBeNaN();
    record.kept?.filter(({ field }) => field !== 'deleted').forEach((entry) => {
      expect(fieldLabel(kind, entry.field, words.t)).not.toMatch(/missing/);
      [record, withKeptValue(kind, record, entry)].forEach((each) => {
        expect(valueText(kind, each, entry.field, words)).not.toMatch(/undefined|NaN/);
      });
    });
    if (kind !== 'farms') {
      expect(typeof record.name).toBe('string');
      return;
    }
    expect(searchedTexts(record).filter((text) => typeof text !== 'string')).toEqual([]);
    const texts = [digestOfFarm(record), writeExportKey(record), ...record.findings.map(words.message)];
    expect(texts.filter((text) => typeof text !== 'string')).toEqual([]);
  });
  if (kind === 'farms') expect(finish(surveyFarms(records)).farms()).toHaveLength(3000);
});

test('a size in a unit that the app lacks is not taken for hectares', () => {
  const farm = received('farms', {
    ...farmFields(0, { sizeUnit: 'manzana' }), id: 'a', siteId: 'site', updatedAt: TIME,
  });
  expect(farm).toMatchObject({ declaredSize: null, validation: 'error', unreadSize: { text: '2 manzana' } });
});

test.each([true, { corners: 'x' }, { corners: [null] }, { corners: [], othersM: {} }])('weak corners like %j count as not noted', (weakCorners) => {
  const polygon = [[1, 1], [1.001, 1], [1, 1.001], [1, 1]];
  const farm = received('farms', {
    ...farmFields(0), polygon, accuracyM: 40, lowAccuracy: true, weakCorners, id: 'a', siteId: 'site', updatedAt: TIME,
  });
  expect(withStoredAccuracy([{ point: [1, 1] }], farm)).toMatchObject([{ accuracyM: 40, lowAccuracy: true }]);
});

test('a revision always has its counts, which the screens put into words', () => {
  const revisions = [{ id: 'r', createdAt: TIME, plotCount: {} }];
  expect(received('lots', { id: 'a', updatedAt: TIME, revisions }).revisions).toMatchObject([{
    listedCount: 0, coveredCount: 0, plotCount: 0, files: [],
  }]);
});
