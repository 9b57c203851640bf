import { screen, waitFor } from '@testing-library/react-native';
import { MESSY } from '../support/plotFiles';
import {
  choose, createSite, importFile, openSite, press, resetPhone, startInSite, type,
} from '../support/renderApp';

const figure = (name) => screen.findByRole('checkbox', { name });
const expectRows = (names) => waitFor(() => expect(
  screen.queryAllByRole('button', { name: / · .*, (Point|Boundary)$/ }).map((row) => row.props.accessibilityLabel.split(',')[0]),
).toEqual(names));

beforeEach(async () => {
  resetPhone();
  await startInSite();
  await importFile('messy.csv', MESSY);
});

test('readiness counts the site, and each figure filters the list', async () => {
  expect(await figure('Ready: 1')).toBeVisible();
  expect(await figure('Warnings: 5')).toBeVisible();
  await press('Errors: 1', 'checkbox');
  await expectRows(['Grand Point']);
  expect(screen.getByRole('button', { name: /^Grand Point,/ })).toHaveTextContent(/Polygon required over 4 ha/);
  await press('Errors: 1', 'checkbox');
  await press('Coffee: 1 farm · 2 ha', 'checkbox');
  await expectRows(['Axes Inversés']);
});

test('search ignores accents and word order; filters narrow it further', async () => {
  await type('Search farms', 'kone awa');
  await expectRows(['Awa Koné']);
  await type('Search farms', 'p');
  await press('Filter');
  await press('Boundary', 'checkbox');
  await press('Show 1 farm');
  await expectRows(['Premier Voisin']);
});

test('deleting one of two overlapping farms clears the other\'s warning', async () => {
  await press(/^Premier Voisin,.*Overlap/);
  await press('Open the other farm');
  await screen.findByRole('heading', { name: 'Second Voisin' });
  await press('Delete farm');
  await press('Delete');
  expect(await screen.findByText('This plot passes every check.')).toBeVisible();
  expect(screen.getByRole('heading', { name: 'Premier Voisin' })).toBeVisible();
});

test.each([
  ['Taille Fausse', 'Use the computed size'],
  ['Axes Inversés', 'Swap latitude and longitude'],
])('%s is mended by "%s"', async (name, mend) => {
  await press(new RegExp(`^${name},`));
  await press(mend);
  expect(await screen.findByText('This plot passes every check.')).toBeVisible();
  await press('Back');
  expect(await figure('Ready: 2')).toBeVisible();
});

test('"Select all shown" and "Set commodity" change only the farms shown', async () => {
  await press(/^Other: 1 farm/, 'checkbox');
  await expectRows(['Sans Produit']);
  await press('Select');
  await press('Select all shown');
  await press('Set commodity');
  await choose('Commodity', 'rubber');
  await press('Save');
  await press('Show all farms');
  expect(await figure('Rubber: 1 farm · 1.25 ha')).toBeVisible();
  expect(await figure(/^Cocoa: 5 farms/)).toBeVisible();
  expect(await figure('Ready: 2')).toBeVisible();
});

test('"Move to site" takes the farms out of this site and into the other', async () => {
  await press('Back');
  await createSite('Lakeside');
  await openSite('North Ridge');
  await press('Select');
  await press(/^Awa Koné,/, 'checkbox');
  await press('Move to site');
  await choose('Site', 'Lakeside');
  await press('Move');
  expect(await screen.findByRole('heading', { name: '6 farms' })).toBeVisible();
  await press('Back');
  await openSite('Lakeside');
  await expectRows(['Awa Koné']);
});
