import { screen } from '@testing-library/react-native';
import { FIVE_ROWS } from '../support/plotFiles';
import {
  doubleTap, pickFile, press, resetPhone, startInSite, startOffline, type,
} from '../support/renderApp';

beforeEach(resetPhone);

test('a double tap does not answer the question that it opens', async () => {
  await startOffline();
  await press('Create site');
  await type('Site name', 'North Ridge');
  await doubleTap('Back', 'Discard');
  expect(screen.getByRole('button', { name: 'Keep editing' })).toBeVisible();
  await press('Discard');
  expect(await screen.findByText('No sites yet')).toBeVisible();
});

test('a double tap on Import does not skip its summary', async () => {
  await startInSite();
  await pickFile('five.csv', FIVE_ROWS);
  await doubleTap(/^Import \d+ farms?$/, 'Show farms');
  expect(screen.getByRole('button', { name: 'Show farms' })).toBeVisible();
});
