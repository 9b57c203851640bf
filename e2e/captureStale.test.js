import { after, before, test } from 'node:test';
import { startRig } from './support/browser.js';
import { addCorners, SQUARE, startFarm } from './support/capture.js';
import {
  createSite, openSite, press, see,
} from './support/steps.js';

let rig;
before(async () => {
  rig = await startRig();
});
after(() => rig.close());

test('a walk whose site is deleted under its form says so, and goes on in another site', async () => {
  const { page, context } = await startFarm(rig, '');
  await press(page, 'Map boundary');
  await addCorners(page, SQUARE);
  await press(page, 'Save');
  await see(page, 'Computed area');

  const tab = await context.newPage();
  await tab.goto(rig.url);
  await createSite(tab, 'South Ridge');
  await openSite(tab, 'North Ridge');
  for (const name of ['Site menu', 'Edit site', 'Delete', 'Delete site']) await press(tab, name);
  await see(page, /^This site was deleted, so nothing can be saved in it/);

  await openSite(tab, 'South Ridge');
  await press(tab, 'Continue');
  await press(tab, 'Save farm');
  await press(tab, 'Asha Mwangi, Cocoa · 1 ha, Ready, Boundary');
});
