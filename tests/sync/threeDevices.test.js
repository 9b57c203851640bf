import { seededRandom } from '../../bench/sites';
import { farmFields, setClock } from '../storage/support';
import { onServer, register, startDevice } from './support/device';
import { dropReply, dropRequest, startTestServer } from './support/server';

const STEPS = 250;
const CLOCK_OFFSETS_MS = [0, -40, 25];

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());
afterEach(() => jest.useRealTimers());

test.each([1, 2, 3, 4])('three devices converge and lose no saved farm, seed %i', async (seed) => {
  const fraction = seededRandom(seed);
  const random = (below) => Math.floor(fraction() * below);
  const pick = (list) => list[random(list.length)];
  server.reset();
  const account = await register(server);
  const devices = [await startDevice(account), await startDevice(account), await startDevice(account)];

  // For each farm, the latest time at which a device saved it, and what was saved then (null: a deletion).
  const latest = new Map();
  const note = (before, after) => {
    const time = Math.max(Date.now(), before ? Date.parse(before.updatedAt) + 1 : 0);
    const { id } = before ?? after;
    const version = after && `${after.siteId} ${after.farmerName}`;
    if (time > (latest.get(id)?.time ?? 0)) latest.set(id, { time, versions: [version] });
    else if (time === latest.get(id).time) latest.get(id).versions.push(version);
  };

  const editAtRandom = async (device, step) => {
    const { records } = device;
    const sites = records.summaries().map(({ site }) => site);
    const site = pick(sites);
    const farms = site ? await records.loadFarms(site.id) : [];
    const farm = pick(farms);
    const choice = random(20);
    if (!site || choice < 2) {
      await records.saveSite({ id: choice === 0 ? site?.id : undefined, name: `Site ${step}` });
    } else if (!farm || choice < 9) {
      note(null, (await records.saveFarms(site.id, [farmFields(step)]))[0]);
    } else if (choice < 15) {
      note(farm, await device.edit(farm, { farmerName: `Renamed ${step}` }));
    } else if (choice < 17) {
      const { id: siteId } = pick(sites);
      await records.moveFarms(site.id, [farm.id], siteId);
      note(farm, { ...farm, siteId });
    } else if (choice < 19) {
      await records.deleteFarms(site.id, [farm.id]);
      note(farm, null);
    } else {
      await records.deleteSite(site.id);
      farms.forEach((each) => note(each, null));
    }
  };

  let kills = 0;
  const killServer = async (pass) => {
    kills += 1;
    const reply = pass().catch(() => undefined);
    await new Promise((resolve) => {
      setTimeout(resolve, random(6));
    });
    await server.kill();
    await server.start();
    return reply;
  };

  const syncOnBadLine = async (device, step) => {
    const editInFlight = async (pass) => {
      const unsent = (await device.contents()).farms.filter(({ syncState }) => syncState !== 'synced');
      for (const farm of unsent) note(farm, await device.edit(farm, { farmerName: `In flight ${step}` }));
      return pass();
    };
    const isBackup = random(2) === 0;
    const mishap = pick([dropRequest, dropReply, editInFlight, null, null, null]);
    const fault = step % 80 === 79 ? killServer : mishap;
    server.intercept = null;
    if (fault) server.onCall(isBackup ? '/sync/push' : '/sync/pull', 1, fault);
    const mayReplace = !fault && device.records.pendingCount() === 0;
    await (isBackup ? device.backUp() : device.restore(mayReplace ? 'replace' : 'merge'))
      .catch((error) => expect(error.code).toBe('unreachable'));
    // Whatever a device counts as backed up is on the server.
    server.intercept = null;
    expect(await device.engine.download()).toMatchObject({ lacking: 0 });
  };

  const start = Date.now();
  for (let step = 0; step < STEPS; step += 1) {
    const which = random(devices.length);
    setClock(start + step * 5 + CLOCK_OFFSETS_MS[which]);
    if (random(25) === 0) devices[which] = await startDevice(null, devices[which].name);
    await (step % 80 === 79 || random(3) === 0 ? syncOnBadLine : editAtRandom)(devices[which], step);
  }

  expect(kills).toBeGreaterThan(0);
  server.reset();
  for (const device of [...devices, ...devices, ...devices]) {
    await device.backUp();
    await device.restore();
  }

  const final = await onServer(account);
  for (const device of devices) {
    expect(await device.contents()).toEqual(final);
    expect(device.records.pendingCount()).toBe(0);
  }
  const shown = new Map(final.farms.map((farm) => [farm.id, `${farm.siteId} ${farm.farmerName}`]));
  expect(shown.size).toBe(final.farms.length);
  expect(shown.size).toBeGreaterThan(10);
  latest.forEach(({ versions }, id) => expect(versions).toContain(shown.get(id) ?? null));
}, 120000);
