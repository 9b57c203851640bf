import { createOpenSite } from '../../src/services/openSite';
import { launch, manyFarms, siteWith } from './support';

const settled = (openSite) => new Promise((resolve) => {
  const check = () => openSite.view().progress === null && resolve();
  openSite.subscribe(check);
  check();
});

test('follows large changes as the store has them, reading it again only for farms that come back', async () => {
  const records = await launch();
  const { site, farms } = await siteWith(records, 100);
  const loadFarms = jest.fn(records.loadFarms);
  const openSite = createOpenSite({ ...records, loadFarms });
  const expectStoredFarms = async () => {
    await settled(openSite);
    expect(openSite.farmsOf(site.id)).toEqual(await records.loadFarms(site.id));
  };
  openSite.open(site.id);
  await expectStoredFarms();

  const steps = await records.editFarms(site.id, [
    ...farms.slice(0, 30).map((before) => ({ before, after: null })),
    ...farms.slice(30, 60).map((before) => ({ before, after: { ...before, village: 'Uru' } })),
    ...manyFarms(30, 100).map((after) => ({ before: null, after })),
  ]);
  await expectStoredFarms();
  expect(loadFarms).toHaveBeenCalledTimes(1);

  await records.undoEdits(site.id, steps);
  await expectStoredFarms();
  expect(openSite.farmsOf(site.id).map(({ id }) => id)).toEqual(farms.map(({ id }) => id));
});
