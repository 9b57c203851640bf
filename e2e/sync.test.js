import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { startRig } from './support/browser.js';
import {
  button, continueOffline, createSite, importFile, openSite, press, see, signIn, type,
} from './support/steps.js';

const FARMS = `farmer_name,latitude,longitude,size,commodity
Asha Mwangi,-3.251234,37.341234,2,coffee
Juma Said,-3.261234,37.351234,1.5,coffee
Neema Kimaro,-3.271234,37.361234,3,cocoa`;

let rig;
before(async () => {
  rig = await startRig();
});
after(() => rig.close());

const openMenu = async (page, item) => {
  await press(page, 'Menu');
  await press(page, item);
};

const restoreByMerge = async (page, found) => {
  await openMenu(page, 'Restore');
  await see(page, found);
  await press(page, 'Merge');
  await see(page, 'Merge the backup?');
  await press(page, 'Merge');
  await see(page, 'Restore finished');
  await press(page, 'Back');
};

test('acceptance 9: edits made offline are backed up on reconnecting', async () => {
  const { page, context, requests } = await rig.openDevice();
  await signIn(page, 'asha@example.org', 'Asha');
  await context.setOffline(true);
  await createSite(page, 'North Ridge');
  await createSite(page, 'South Ridge');
  await see(page, 'Offline');

  await context.setOffline(false);
  await see(page, 'Synced');
  await openMenu(page, 'Backup');
  await page.getByRole('listitem').filter({ hasText: /Backup · 2 items.*Done/ }).waitFor();
  assert.equal(await page.getByRole('listitem').count(), 1);
  assert.deepEqual(requests.filter((url) => url.startsWith('http') && !url.startsWith(rig.url)), []);

  const second = await rig.openDevice();
  await signIn(second.page, 'asha@example.org');
  await restoreByMerge(second.page, '2 sites · 0 farms');
});

test('acceptance 10: a new device restores all sites and farms', async () => {
  const old = await rig.openDevice();
  await continueOffline(old.page);
  await createSite(old.page, 'South Ridge');
  await createSite(old.page, 'North Ridge');
  await openSite(old.page, 'North Ridge');
  await importFile(old.page, 'farms.csv', FARMS);
  await press(old.page, 'Back');
  await press(old.page, 'Pending 5');
  await signIn(old.page, 'juma@example.org', 'Juma', 'Add to my account');
  await see(old.page, 'Synced');

  const { page, errors } = await rig.openDevice();
  await signIn(page, 'juma@example.org');
  await see(page, 'Not restored');
  await see(page, 'This account has a backup');
  await restoreByMerge(page, '2 sites · 3 farms');
  await page.reload();
  await see(page, 'South Ridge');
  await see(page, 'Synced');
  await openSite(page, 'North Ridge');
  for (const name of ['Asha Mwangi', 'Juma Said', 'Neema Kimaro']) await see(page, name);
  assert.deepEqual([...old.errors, ...errors], []);
});

test('when another account signs in, every tab stops showing the first one’s sites', async () => {
  const { page, context } = await rig.openDevice();
  await signIn(page, 'neema@example.org', 'Neema');
  await createSite(page, 'Of Neema');
  const otherTab = await context.newPage();
  await otherTab.goto(rig.url);
  await see(otherTab, 'Of Neema');

  await openMenu(page, 'Settings');
  await press(page, 'Sign out');
  await button(page.getByRole('dialog'), 'Sign out').click();
  await signIn(page, 'baraka@example.org', 'Baraka');
  await see(otherTab, 'No sites yet');
  await openMenu(otherTab, 'Settings');
  await see(otherTab, 'baraka@example.org');
});

test('two devices that change one farm keep both changes, and the value that lost can be taken back', async () => {
  const [first, second] = [await rig.openDevice(), await rig.openDevice()];
  await signIn(first.page, 'zawadi@example.org', 'Zawadi');
  await createSite(first.page, 'North Ridge');
  await openSite(first.page, 'North Ridge');
  await importFile(first.page, 'farms.csv', FARMS);
  await see(first.page, 'Synced');
  await press(first.page, 'Back');
  await signIn(second.page, 'zawadi@example.org');
  await restoreByMerge(second.page, '1 site · 3 farms');

  const editOffline = async ({ page, context }, fields) => {
    await context.setOffline(true);
    await openSite(page, 'North Ridge');
    await press(page, /^Asha Mwangi/);
    await press(page, 'Edit');
    for (const [label, text] of Object.entries(fields)) await type(page, label, text);
    await press(page, 'Save farm');
    await see(page, fields.Village);
    await press(page, 'Back');
    await press(page, 'Back');
    await button(page, 'Offline, Pending 1').waitFor();
  };
  await editOffline(first, { Village: 'Uru', 'Member ID': 'M-7' });
  await editOffline(second, { Village: 'Mwika' });
  for (const { page, context } of [first, second]) {
    await context.setOffline(false);
    await see(page, 'Synced');
  }

  const { page } = second;
  await press(page, 'Check them');
  await see(page, 'Village: changed on two devices. The later change is in use.');
  await press(page, 'Take back the other');
  await see(page, 'Taken back');
  await press(page, 'Back');
  await openSite(page, 'North Ridge');
  await press(page, /^Asha Mwangi/);
  for (const text of ['Uru', 'M-7']) await see(page, text);
  assert.deepEqual([...first.errors, ...second.errors], []);
});
