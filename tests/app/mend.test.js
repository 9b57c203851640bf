import { screen, waitFor } from '@testing-library/react-native';
import { fieldsOf } from '../../src/plots/farm/fields';
import { editsOf, mergeOf, safeRepairOf } from '../../src/plots/mend/mends';
import { createRecordStore } from '../../src/services/storage/recordStore';
import { keptFarm, oddFarms } from '../plots/support/messyFarms';
import {
  launchApp, openSite, press, resetPhone, type,
} from '../support/renderApp';

let records;
let siteId;

const stored = async (name) => (await records.loadFarms(siteId)).filter((farm) => farm.farmerName === name);
const valuesOf = (farms) => farms.map((farm) => fieldsOf(farm).map((field) => field.valueOf(farm)));
const see = async (text) => expect((await screen.findAllByText(text))[0]).toBeVisible();

const storeSite = async (farms) => {
  resetPhone();
  records = createRecordStore();
  await records.open();
  siteId = (await records.saveSite({ name: 'North Ridge', country: 'GH' })).id;
  await records.saveFarms(siteId, farms);
};

/** Opens the first of these odd farms, in a site that has nothing else. */
const openFarm = async (...names) => {
  await storeSite(oddFarms().filter(({ farmerName }) => names.includes(farmerName)));
  launchApp();
  await press('Continue offline');
  await openSite('North Ridge');
  await press(new RegExp(`^${names[0]},.*${names[0] === 'Twice' ? 'Boundary' : ''}`));
};

test('a chosen repair is shown first, stored with its finding, and can be undone', async () => {
  await openFarm('Bow Tie');
  const before = await stored('Bow Tie');
  await see('Keeps it out of the EU file');
  await press('Propose a repair');
  await see(/^After · 1 ha/);
  await press('Largest loop only', 'checkbox');
  await see(/^After · 0.25 ha/);
  await press('Cancel');
  expect(await stored('Bow Tie')).toEqual(before);

  await press('Propose a repair');
  await press('Apply the repair');
  await see(/^Repaired: .* another order/);
  await press('Undo: Plot repaired');
  await see(/^Boundary crosses itself/);
  expect(valuesOf(await stored('Bow Tie'))).toEqual(valuesOf(before));
});

test('keeping a strip trims the neighbour', async () => {
  await openFarm('Strip West', 'Strip East');
  await press('Assign the strip');
  await press('To this plot', 'checkbox');
  await see(/^Strip East gives the shared ground to Strip West/);
  await press('Apply the repair');
  await see('This plot passes every check.');
  expect(await stored('Strip East')).toMatchObject([{ repaired: 'strip', computedAreaHa: expect.closeTo(1.1) }]);
});

test('a warning is accepted only with a note, and can be taken back', async () => {
  await openFarm('Wrong Size');
  await see('024 555 0101');
  await press('Accept');
  await press('Accept warning');
  await see('Say why it is right as it is.');
  await type('Note', 'Half of it is fallow');
  await press('Accept warning');
  await see('Accepted: Size differs');
  expect(await stored('Wrong Size')).toMatchObject([{ validation: 'ok', accepted: [{ note: 'Half of it is fallow' }] }]);
  await press('Take back');
  await see(/^The boundary measures/);
});

test('an accepted overlap is no longer listed once its neighbour is gone', async () => {
  await openFarm('Strip West', 'Strip East');
  await press('Accept');
  await type('Note', 'They share a path');
  await press('Accept warning');
  await press('Back');
  await screen.findByRole('checkbox', { name: /^Accepted/ });
  await press(/^Strip East,/);
  await press('Delete farm');
  await press('Delete');
  await screen.findByRole('heading', { name: '1 farm' });
  expect(screen.queryByRole('checkbox', { name: /^Accepted/ })).toBeNull();
});

test('a plot is held back with a reason that cannot be accepted, and released', async () => {
  await openFarm('Sound');
  await press('Hold back from EU files');
  await type('Reason', 'Flagged by the buyer');
  await press('Hold back');
  await see('Held back from EU files: Flagged by the buyer');
  expect(screen.queryByRole('button', { name: 'Accept' })).toBeNull();
  await press('Release');
  await see('This plot passes every check.');
});

test('a double is merged from either farm, with the value that was chosen', async () => {
  await openFarm('Twice');
  await press('Merge the two');
  await see('Village: "Kibo" stays, "Kibo Juu" is dropped.');
  await press('Keep the newer', 'checkbox');
  await press('Merge');
  await screen.findByRole('button', { name: 'Undo: Double merged' });
  expect(await stored('Twice')).toMatchObject([{
    geometryType: 'polygon', village: 'Kibo Juu', plotId: 'P9', declaredSize: 1,
  }]);
  await press('Undo: Double merged');
  await waitFor(async () => expect(await stored('Twice')).toHaveLength(2));
});

test('an unmapped farm shows what its file said, and invents nothing', async () => {
  await openFarm('Unmapped');
  await see('Not read: "behind the school"');
  await see('Not read: "2 poles"');
  ['Captured', 'Latitude', 'Source', 'Other'].forEach((text) => expect(screen.queryByText(text)).toBeNull());
});

test.each(['P7-A', 'P7-B'])('undoing leaves the parts of a plot alone once %s was edited, so that its ground counts once', async (edited) => {
  await storeSite(oddFarms());
  const [whole] = await stored('Two Parts');
  await records.mendFarms(siteId, editsOf(safeRepairOf(whole, () => false)), {});
  const part = (await stored('Two Parts')).find(({ plotId }) => plotId === edited);
  await records.saveFarms(siteId, [{ ...part, village: 'Kibo' }]);
  const [mend] = await records.listMends(siteId);
  expect(await records.undoMend(siteId, mend.id)).toMatchObject([{ id: part.id }]);
  expect((await stored('Two Parts')).map(({ plotId }) => plotId).sort()).toEqual(['P7-A', 'P7-B']);
  expect(await records.listMends(siteId)).toEqual([]);
});

test('undoing a merge whose farm was edited since brings the double back, without a second plot ID', async () => {
  await storeSite(oddFarms());
  const twice = await stored('Twice');
  const [keep, drop] = ['point', 'polygon'].map((kind) => twice.find(({ geometryType }) => geometryType === kind));
  await records.mendFarms(siteId, editsOf(mergeOf({ keep, drop })), {});
  await records.saveFarms(siteId, [{ ...(await stored('Twice'))[0], district: 'Moshi' }]);
  const [mend] = await records.listMends(siteId);
  expect(await records.undoMend(siteId, mend.id)).toMatchObject([{ id: keep.id }]);
  expect(await records.findFarms([keep.id, drop.id])).toEqual(expect.arrayContaining([
    expect.objectContaining({ id: keep.id, plotId: 'P9', district: 'Moshi' }),
    expect.objectContaining({ id: drop.id, plotId: null, village: 'Kibo Juu' }),
  ]));
});

test('the last twenty mends outlast a restart, and each is undone once', async () => {
  await storeSite([]);
  for (let count = 1; count <= 21; count += 1) {
    await records.mendFarms(siteId, [{ before: null, after: keptFarm('New') }], { count });
  }
  records = createRecordStore();
  await records.open();
  const mends = await records.listMends(siteId);
  expect([mends.length, mends[0].count]).toEqual([20, 21]);
  await Promise.all([1, 2].map(() => records.undoMend(siteId, mends[0].id)));
  expect(await stored('New')).toHaveLength(20);
});
