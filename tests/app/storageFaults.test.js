import { screen } from '@testing-library/react-native';
import { disk } from '../support/native/asyncStorage';
import { FIVE_ROWS } from '../support/plotFiles';
import {
  importFile, launchApp, press, resetPhone, startInSite,
} from '../support/renderApp';

const bucketKey = () => [...disk.database().keys()].find((key) => key.includes('/farms-'));

beforeEach(async () => {
  resetPhone();
  const app = await startInSite();
  await importFile('five.csv', FIVE_ROWS);
  app.unmount();
});

test('a launch that cannot read says so, and trying again finds everything', async () => {
  disk.fail('read', /manifest/);
  launchApp();
  expect(await screen.findByText('Your data could not be opened')).toBeVisible();
  disk.mend();
  await press('Try again');
  expect(await screen.findByRole('button', { name: /^North Ridge, 3 farms/ })).toBeVisible();
});

test('truncated farms are reported, left as they are, and not passed off as an empty site', async () => {
  const key = bucketKey();
  const truncated = disk.database().get(key).slice(0, 100);
  disk.database().set(key, truncated);
  launchApp();
  await press(/^North Ridge,/);
  await screen.findByRole('button', { name: 'Site menu' });
  expect(await screen.findByText(/^Some saved data is damaged/)).toBeVisible();
  expect(screen.queryByText('No farms in this site')).toBeNull();
  expect(disk.database().get(key)).toBe(truncated);
});

test('farms that failed to be read are there when the site is opened again', async () => {
  disk.fail('read', /farms-/);
  launchApp();
  await press(/^North Ridge,/);
  expect(await screen.findByText(/^Some saved data could not be read/)).toBeVisible();
  disk.mend();
  await press('Back');
  await press(/^North Ridge,/);
  expect(await screen.findByRole('heading', { name: '3 farms' })).toBeVisible();
  expect(screen.queryByText(/^Some saved data could not be read/)).toBeNull();
});
