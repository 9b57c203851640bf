import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { DESK, startRig } from './support/browser.js';
import {
  button, chooseFile, confirmImport, createSite, download, figure, importFile, openSite, press, see,
  startInSite, tick,
} from './support/steps.js';

const PLOTS = 1500;
const placeOf = (index) => (
  [6.100117 + Math.floor(index / 40) / 250, -2.900113 + (index % 40) / 250].map((n) => n.toFixed(6))
);
const REGISTER = ['Member ID,Plot no,Name,Phone,Crop,Size (ha),Latitude,Longitude', ...Array.from({ length: PLOTS }, (_, index) => {
  const member = Math.floor(index / 2);
  return `M${member},${(index % 2) + 1},Grower ${member},02${member},cocoa,2.4,${placeOf(index)}`;
})].join('\n');
const BOUNDARY = 'Member ID,Plot no,polygon\nM0,1,"[[-2.900813,6.099417],[-2.899413,6.099417],[-2.899413,6.100817],[-2.900813,6.100817]]"';

let rig;
before(async () => {
  rig = await startRig();
});
after(() => rig.close());

const preview = async (page, name, text) => {
  await press(page, 'Import');
  await chooseFile(page, name, text);
};
const exportCsv = async (page) => {
  await press(page, 'Export');
  await tick(page, 'CSV');
  const [{ text }] = await download(page, 'Download file');
  await press(page, 'Back');
  return text;
};
const deviceWith = async (text, options) => {
  const device = await rig.openDevice(options);
  await startInSite(device.page);
  await importFile(device.page, 'register.csv', text);
  return device;
};

test('an old export undoes nothing, and its import can be undone once', async () => {
  const { page, errors } = await deviceWith(REGISTER, { viewport: DESK });
  const old = await exportCsv(page);
  await preview(page, 'contractor.csv', BOUNDARY);
  await see(page, 'Place: point → boundary');
  await confirmImport(page);

  await preview(page, 'old.csv', old.replace('Grower 7,', 'Ama Serwaa,'));
  await figure(page, 'Updates: 1');
  await tick(page, 'Not taken over: 1');
  await see(page, 'Not taken over, as it changed in the app since this export. Place: boundary → point');
  await confirmImport(page);
  assert.match(await exportCsv(page), /Grower 0,.*"\[\[.*Ama Serwaa/s);

  await page.reload();
  await openSite(page, 'North Ridge');
  await press(page, 'Import');
  await press(page, 'Undo import');
  await press(page, 'Cancel');
  await press(page, 'Undo import');
  await press(page, 'Undo');
  await button(page, /^old\.csv,.*Import undone/s).waitFor();
  assert.equal(await button(page, 'Undo import').count(), 0);
  await press(page, 'Back');
  const undone = await exportCsv(page);
  assert.match(undone, /Grower 0,.*"\[\[/);
  assert.doesNotMatch(undone, /Ama Serwaa/);
  assert.deepEqual(errors, []);
});

test('farms without plot IDs go to an agent and come back as updates', async () => {
  const office = await deviceWith(REGISTER.replace('Plot no', 'Note'));
  const agent = await deviceWith(await exportCsv(office.page));
  for (const name of ['Ama', 'Ama Serwaa']) {
    await importFile(agent.page, 'visit.csv', (await exportCsv(agent.page)).replace(/Grower 0,|Ama,/, `${name},`));
    await preview(office.page, 'back.csv', await exportCsv(agent.page));
    await figure(office.page, 'Updates: 1');
    await figure(office.page, 'Unchanged: 1,499');
    await confirmImport(office.page);
  }
  assert.match(await exportCsv(office.page), /Ama Serwaa/);
});

test('another site\'s rows are shown apart, and can be updated there', async () => {
  const { page } = await deviceWith(REGISTER);
  const text = (await exportCsv(page)).replace('Grower 7,', 'Ama Serwaa,');
  await press(page, 'Back');
  await createSite(page, 'South Ridge');
  await openSite(page, 'South Ridge');
  await preview(page, 'all.csv', text);
  await figure(page, 'Other sites: 1,500');
  await see(page, 'Nothing to import');
  await tick(page, 'Update there');
  await press(page, 'Import 1 farm');
  await press(page, 'Show farms');
  await see(page, 'No farms in this site');
  await press(page, 'Back');
  await openSite(page, 'North Ridge');
  assert.match(await exportCsv(page), /Ama Serwaa/);
});
