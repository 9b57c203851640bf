import assert from 'node:assert/strict';
import {
  appendFileSync, cpSync, mkdtempSync, rmSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';

import { offlineApp } from '../web/plugins/offlineApp.js';
import { startRig } from './support/browser.js';
import {
  continueOffline, createSite, openSite, see,
} from './support/steps.js';

// Each test serves its own copy of the build, so that it can change or remove it.
const visitOnce = async (t) => {
  const appDir = mkdtempSync(join(tmpdir(), 'farmtrace-app-'));
  cpSync(process.env.APP_DIR ?? 'dist', appDir, { recursive: true });
  const rig = await startRig({ appDir });
  t.after(async () => {
    await rig.close();
    rmSync(appDir, { recursive: true, force: true });
  });
  const device = await rig.openDevice();
  await device.page.evaluate(async () => {
    if (navigator.serviceWorker.controller) return;
    await new Promise((resolve) => {
      navigator.serviceWorker.addEventListener('controllerchange', resolve);
    });
  });
  return { ...device, appDir, url: rig.url };
};

const release = (appDir) => {
  appendFileSync(join(appDir, 'index.html'), '<meta name="release" content="next">');
  offlineApp().writeBundle({ dir: appDir });
};

/** Resolves to the state in which the browser's next try at a new release ends. */
const lookForRelease = (page) => page.evaluate(async () => {
  const registration = await navigator.serviceWorker.ready;
  return new Promise((resolve) => {
    registration.addEventListener('updatefound', () => {
      registration.installing.addEventListener('statechange', ({ target: { state } }) => {
        if (state === 'activated' || state === 'redundant') resolve(state);
      });
    });
    registration.update();
  });
});

const isNextRelease = async (page) => await page.locator('meta[name=release]').count() === 1;

test('the app opens again with no network, with its sites and its typeface', async (t) => {
  const {
    context, page, appDir, url, errors,
  } = await visitOnce(t);
  await continueOffline(page);
  await createSite(page, 'North Ridge');
  await page.close();
  rmSync(appDir, { recursive: true });
  await context.setOffline(true);

  const reopened = await context.newPage();
  await reopened.goto(url);
  await openSite(reopened, 'North Ridge');
  await see(reopened, 'No farms in this site');
  const loaded = await reopened.evaluate(() => document.fonts.load('16px HankenGrotesk-Bold').then(({ length }) => length));
  assert.equal(loaded, 1);
  assert.deepEqual(errors, []);
});

test('calls to the API are never answered from the cache', async (t) => {
  const { context, page } = await visitOnce(t);
  const statuses = () => page.evaluate(() => Promise.all(['/health', '/sync/pull']
    .map((path) => fetch(path).then(({ status }) => status, () => 'unreachable'))));
  assert.deepEqual(await statuses(), [204, 401]);
  await context.setOffline(true);
  assert.deepEqual(await statuses(), ['unreachable', 'unreachable']);
});

test('a new release replaces the cached one', async (t) => {
  const { page, appDir } = await visitOnce(t);
  release(appDir);
  assert.equal(await lookForRelease(page), 'activated');
  await page.reload();
  assert.equal(await isNextRelease(page), true);
  assert.equal((await page.evaluate(() => caches.keys())).length, 1);
});

test('a release that does not arrive whole leaves the last one working', async (t) => {
  const { page, appDir } = await visitOnce(t);
  release(appDir);
  rmSync(join(appDir, 'icon.svg'));
  assert.equal(await lookForRelease(page), 'redundant');
  await page.reload();
  await continueOffline(page);
  assert.equal(await isNextRelease(page), false);
});

test('the app asks the browser to keep its storage', async (t) => {
  const { page } = await visitOnce(t);
  await page.addInitScript(() => {
    navigator.storage.persist = async () => {
      window.askedToPersist = true;
    };
  });
  await page.reload();
  assert.equal(await page.evaluate(() => window.askedToPersist), true);
});
