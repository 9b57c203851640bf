import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { startRig } from './support/browser.js';
import {
  button, continueOffline, createSite, press,
} from './support/steps.js';

let rig;
before(async () => {
  rig = await startRig();
});
after(() => rig.close());

const scrollDown = async (page, row) => {
  await row.hover();
  await page.mouse.wheel(0, 600);
  await page.waitForFunction(() => [...document.querySelectorAll('div')].some(({ scrollTop }) => scrollTop > 100));
};

const isAtTop = (page) => page.evaluate(() => [...document.querySelectorAll('div')].every(({ scrollTop }) => !scrollTop));

test('a search shows its first site, however far the list was scrolled', async () => {
  const { page } = await rig.openDevice({ viewport: { width: 360, height: 400 } });
  await continueOffline(page);
  for (const number of [1, 2, 3, 4, 5]) await createSite(page, `Ridge ${number}`);
  await scrollDown(page, button(page, /^Ridge 5,/));
  await page.getByRole('searchbox').fill('Ridge');
  assert.ok(await isAtTop(page));
});

test('a search shows its first country, however far the list was scrolled', async () => {
  const { page } = await rig.openDevice({ viewport: { width: 360, height: 900 } });
  await continueOffline(page);
  await press(page, 'Create site');
  await press(page, /^Country:/);
  await scrollDown(page, button(page, /^Albania,/));
  await page.getByRole('dialog').getByRole('searchbox').fill('an');
  assert.ok(await isAtTop(page));
});
