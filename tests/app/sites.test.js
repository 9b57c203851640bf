import { screen, waitFor } from '@testing-library/react-native';
import { siteOptions } from '../../src/components/fields/choices';
import { textFor } from '../../src/i18n/text';
import { checkSite } from '../../src/models/site';
import { findSites } from '../../src/screens/sites/findSites';
import { disk } from '../support/native/asyncStorage';
import { FIVE_ROWS } from '../support/plotFiles';
import {
  createSite, importFile, launchApp, openSite, press, resetPhone, startOffline, type,
} from '../support/renderApp';

beforeEach(resetPhone);

test('acceptance 1: a fresh install shows "No sites yet" and Create site', async () => {
  await startOffline();
  expect(screen.getByText('No sites yet')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Create site' })).toBeEnabled();
});

test('acceptance 2: a new site shows with 0 farms and Pending 1', async () => {
  await startOffline();
  await createSite('North Ridge', { Village: 'Kibo' });
  expect(screen.getByRole('button', { name: /^North Ridge, Kibo, 0 farms/ })).toBeVisible();
  expect(await screen.findByText('Pending 1')).toBeVisible();
});

test('a site is there after a restart, with no Welcome screen', async () => {
  const app = await startOffline();
  await createSite('North Ridge');
  app.unmount();
  launchApp();
  expect(await screen.findByText('North Ridge')).toBeVisible();
});

test('a missing name and a bad e-mail are each told beside the field', async () => {
  await startOffline();
  await press('Create site');
  await type('E-mail', 'not an address');
  await press('Save site');
  expect(await screen.findByText('Enter a name for the site.')).toBeVisible();
  expect(screen.getByText(/does not look right/)).toBeVisible();
});

test('a failed write says so and keeps the form', async () => {
  await startOffline();
  await press('Create site');
  await type('Site name', 'North Ridge');
  disk.fail('write');
  await press('Save site');
  expect(await screen.findByText(/could not be saved|not saved/i)).toBeVisible();
  expect(screen.getByLabelText('Site name')).toHaveDisplayValue('North Ridge');

  disk.mend();
  await press('Save site');
  expect(await screen.findByRole('button', { name: /^North Ridge,/ })).toBeVisible();
});

test('Back asks before it drops typed text', async () => {
  await startOffline();
  await press('Create site');
  await type('Site name', 'North Ridge');
  await press('Back');
  await press('Keep editing');
  expect(screen.getByLabelText('Site name')).toHaveDisplayValue('North Ridge');
  await press('Back');
  await press('Discard');
  expect(await screen.findByText('No sites yet')).toBeVisible();
});

test('Back asks nothing once the typing is undone', async () => {
  await startOffline();
  await press('Create site');
  await type('Village', 'Kibo');
  await type('Village', '');
  await press('Back');
  expect(await screen.findByText('No sites yet')).toBeVisible();
});

test('search finds a site by its village, whatever the accents', async () => {
  await startOffline();
  await createSite('North Ridge', { Village: 'Béyo' });
  await createSite('Lakeside');
  await type('Search sites', 'beyo');
  await waitFor(() => expect(screen.queryByText('Lakeside')).toBeNull());
  expect(screen.getByText('North Ridge')).toBeVisible();
});

test('deleting a site asks first and names its farms', async () => {
  await startOffline();
  await createSite('North Ridge');
  await openSite('North Ridge');
  await importFile('five.csv', FIVE_ROWS);
  await press('Site menu');
  await press('Edit site');
  await press('Delete');
  expect(screen.getByText(/Its 3 farms are deleted with it/)).toBeVisible();
  await press('Delete site');
  expect(await screen.findByText('No sites yet')).toBeVisible();
});

test('Edit site returns to the site, and an empty one is not said to have 0 farms', async () => {
  await startOffline();
  await createSite('North Ridge');
  await openSite('North Ridge');
  await press('Site menu');
  await press('Edit site');
  await press('Delete');
  expect(screen.getByText(/^It has no farms/)).toBeVisible();
  await press('Cancel');
  await type('Site name', 'South Ridge');
  await press('Save site');
  expect(await screen.findByRole('button', { name: 'Add farm' })).toBeVisible();
  expect(screen.getByRole('heading', { name: 'South Ridge' })).toBeVisible();
});

test('the country list finds a country by any of its names', async () => {
  await startOffline();
  await press('Create site');
  await press(/^Country:/);
  const CONGO = 'Democratic Republic of the Congo, CD';
  for (const [query, first] of [
    ["Côte d'Ivoire", 'Côte d’Ivoire, CI'], ['ivory', 'Côte d’Ivoire, CI'], ['Türkiye', 'Türkiye, TR'], ['turkey', 'Türkiye, TR'],
    ['Democratic', CONGO], ['congo dem', CONGO], ['DRC', CONGO], ['gh', 'Ghana, GH'], ['Cameroun', 'Cameroon, CM'], ['niger', 'Niger, NE'],
  ]) {
    await type('Search countries', query);
    const [row] = await screen.findAllByRole('button', { name: /, [A-Z]{2}$/ });
    expect([query, row.props.accessibilityLabel]).toEqual([query, first]);
  }
});

const summariesOf = (...sites) => sites.map(([name, village, farmCount = 0], id) => ({
  site: { id, name, village }, farmCount, editedAt: '2026-03-01T08:00:00Z',
}));

test.each([
  ['Kbio', ['Kibo Farmers Union', 'North Ridge']],
  ['Rigde', ['North Ridge']],
  ['Union Kibo', ['Kibo Farmers Union']],
  ['ridge, kibo', ['North Ridge']],
  ['lakesid unoin', ['Lakeside Union']],
  ['Tamale', []],
])('a search for %s finds %j', (query, names) => {
  const summaries = summariesOf(['Kibo Farmers Union', 'Moshi'], ['North Ridge', 'Kibo'], ['Lakeside Union', null]);
  expect(findSites(summaries, query).map(({ site }) => site.name)).toEqual(names);
});

test('a picker tells sites of one name apart', () => {
  const summaries = summariesOf(['Ridge', 'Moshi'], ['ridge', 'Kibo', 3], ['Ridge', 'Kibo', 1], ['Lake'], ['Lake'], ['Hill', 'Kibo']);
  expect(siteOptions(summaries, textFor('en').t).map(({ label }) => label)).toEqual([
    'Ridge · Moshi', 'ridge · Kibo · 3 farms', 'Ridge · Kibo · 1 farm', 'Lake · 0 farms · 4', 'Lake · 0 farms · 5', 'Hill',
  ]);
});

test.each([
  ['+ 233 24 123 4567', undefined], ['(+225) 07\u00a008\u201109 10', undefined], ['024 123 4567, 020 765 4321', undefined], ['none', 'invalid'],
  ['024 123 4567 or 020 765 4321', undefined], ['030 222 3344 ext. 12', undefined],
  ['ask Kofi in 2026', 'invalid'], ['kofi1234@example.org', 'invalid'], ['024 l23 4567', 'invalid'], ['123', 'invalid'],
])('the phone number %j', (phone, problem) => {
  expect(checkSite({ name: 'North Ridge', phone }).phone).toBe(problem);
});
