import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { textRefsOf } from '../../src/models/lot';
import { createAppStore } from '../../src/redux/store';
import { readSyncLog } from '../../src/services/sync/syncLog';
import { disk } from '../support/native/asyncStorage';
import { contentsOf } from './support';

const FIXTURES = join(__dirname, 'fixtures');

test.each(readdirSync(FIXTURES))('what a release stored opens whole: %s', async (file) => {
  const { databases, settings, accounts } = JSON.parse(readFileSync(join(FIXTURES, file), 'utf8'));
  disk.reset();
  Object.entries(databases).forEach(([name, rows]) => {
    Object.entries(rows).forEach(([key, value]) => disk.database(name).set(key, value));
  });

  const { store, services: { records }, rehydrated } = createAppStore();
  await rehydrated;
  await records.open();
  expect(store.getState()).toMatchObject({ settings, session: { welcomed: true } });
  expect(records.session()).toEqual(accounts[0].session);

  for (const account of accounts) {
    await records.beginSession(account.session);
    expect(await contentsOf(records)).toMatchObject(account.contents);
    expect(records.pendingCount()).toBe(account.pendingCount);
    expect(await records.listImportJobs(account.contents.sites[0].id)).toMatchObject(account.jobs);
    expect(await readSyncLog(records)).toMatchObject(account.syncLog);
    expect(await records.listKept()).toEqual(account.kept ?? []);
    expect(await records.readLink()).toEqual(account.link ?? null);
    const lots = await records.listLots();
    expect(lots).toEqual(account.lots ?? []);
    for (const ref of lots.flatMap(textRefsOf)) {
      expect(await records.readText(ref)).toBe(account.texts[ref.id]);
    }
  }
  expect(store.getState().sites.problems).toEqual([]);
});
