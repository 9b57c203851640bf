import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import moment from 'moment';
import { LOCALES, textFor } from '../../src/i18n/text';

const PLURAL_FORM = /^(zero|one|two|few|many|other)$/;

const isSentence = (value) => typeof value === 'string' || Object.keys(value).every((key) => PLURAL_FORM.test(key));

/** Each key that `t` takes, with its text or its plural forms. */
const flatten = (tree, prefix = '') => Object.entries(tree).flatMap(([key, value]) => (
  isSentence(value) ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`)
));
const placeholdersOf = (text) => [...new Set(text.match(/%\{[^}]*\}?/g))].sort();
const english = new Map(flatten(LOCALES.en));

const sourceFiles = (folder) => readdirSync(folder, { withFileTypes: true }).flatMap((entry) => (
  entry.isDirectory() ? sourceFiles(join(folder, entry.name)) : [join(folder, entry.name)]
));

describe.each(Object.keys(LOCALES))('the language %s', (language) => {
  const entries = flatten(LOCALES[language]);

  test('has every English key and no other, with the same placeholders', () => {
    const shape = (all) => new Map([...all].map(([key, text]) => [key, placeholdersOf(text.other ?? text)]));
    expect(shape(entries)).toEqual(shape(english));
  });

  test('has the plural forms that its numbers take, which leave out nothing but the number', () => {
    const rules = new Intl.PluralRules(language);
    const forms = [...new Set(Array.from({ length: 200 }, (_, count) => rules.select(count)))].sort();
    const besideCount = (text) => placeholdersOf(text).filter((name) => name !== '%{count}');
    entries.filter(([, text]) => typeof text !== 'string').forEach(([key, text]) => {
      const found = Object.keys(text).sort().map((form) => [key, form, besideCount(text[form])]);
      expect(found).toEqual(forms.map((form) => [key, form, besideCount(text.other)]));
    });
  });

  test('brings its names of the months', () => {
    expect(moment.locales()).toContain(language);
  });
});

test('every key that the code names exists', () => {
  const named = sourceFiles('src').flatMap((path) => [...readFileSync(path, 'utf8').matchAll(/\bt\(['`]([\w.-]+)(.)/g)]);
  const known = [...english.keys()];
  const exists = ([, key, next]) => (next === '$' ? known.some((name) => name.startsWith(key)) : english.has(key));
  expect(named.length).toBeGreaterThan(100);
  expect(named.filter((match) => !exists(match)).map(([, key]) => key)).toEqual([]);
});

test('numbers, areas, plurals and dates follow the language', () => {
  const noon = new Date(2026, 1, 3, 12).toISOString();
  const sample = ({ t, area, date }) => [area(1234.5), t('farms.count', { count: 0 }), date(noon)];
  expect(sample(textFor('en'))).toEqual(['1,234.5 ha', '0 farms', '3 Feb 2026']);
  expect(sample(textFor('fr'))).toEqual(['1\u202f234,5 ha', '0 parcelle', '3 févr. 2026']);
  expect(textFor('en', 'm2').area(0.25)).toBe('2,500 m²');
});

test('a placeholder or a replacement pattern in a user\'s text stays text', () => {
  expect(textFor('en').t('import.fileIntoSite', { file: '%{site} $& $1', site: 'Kibo' })).toBe('%{site} $& $1 into Kibo');
});

test.each([
  ['en', 1, '1 acre'], ['en', 1.004, '1 acre'], ['en', 1.5, '1.5 acres'], ['fr', 1.5, '1,5 acre'], ['fr', 2, '2 acres'],
])('in %s, %f acres read as %s', (language, size, words) => {
  expect(textFor(language).size(size, 'acre')).toBe(words);
});

test.each([
  ['ha', 'size-mismatch', /measures 1\.2345 ha,.* declared 2 ha\./],
  ['acre', 'size-mismatch', /measures 3\.05 acres,.* declared 4\.94 acres\./],
  ['m2', 'size-mismatch', /measures 12,345 m²,.* declared 20,000 m²\./],
  ['ha', 'tiny-plot', /only 50 m²\./],
  ['acre', 'tiny-plot', /only 0\.0124 acres\./],
  ['acre', 'polygon-required', /over 4 ha$/],
])('with areas in %s, %s reads %s', (unit, code, words) => {
  const params = {
    computed: 1.2345, declared: 2, percent: 38, area: 50,
  };
  expect(textFor('en', unit).message({ code, params })).toMatch(words);
});

test('a place in a French finding has decimal commas', () => {
  const crossing = { code: 'self-intersection', params: { place: '6.204500, -2.487631' } };
  expect(textFor('en').message(crossing)).toContain('6.204500, -2.487631');
  expect(textFor('fr').message(crossing)).toContain('6,204500 ; -2,487631');
});
