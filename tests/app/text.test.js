import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { LOCALES, textFor } from '../../src/i18n/text';

const flatten = (tree, prefix = '') => Object.entries(tree).flatMap(([key, value]) => (
  typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`)
));
const placeholdersOf = (text) => [...new Set(text.match(/%\{(?!count)\w+\}/g))].sort();
const english = new Map(flatten(LOCALES.en));

const sourceFiles = (folder) => readdirSync(folder, { withFileTypes: true }).flatMap((entry) => (
  entry.isDirectory() ? sourceFiles(join(folder, entry.name)) : [join(folder, entry.name)]
));

test('French has every English key and no other, with the same placeholders', () => {
  const shape = (entries) => new Map([...entries].map(([key, text]) => [key, placeholdersOf(text)]));
  expect(shape(flatten(LOCALES.fr))).toEqual(shape(english));
});

test('every key that the code names exists', () => {
  const keys = sourceFiles('src').flatMap((path) => (
    [...readFileSync(path, 'utf8').matchAll(/\bt\(['`]([\w.]+)/g)].map((match) => match[1])
  ));
  const known = [...english.keys()];
  expect(keys.length).toBeGreaterThan(100);
  expect(keys.filter((key) => !known.some((name) => name.startsWith(key)))).toEqual([]);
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
