import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import axe from 'axe-core';
import { DESK, PHONE, startRig } from './support/browser.js';
import { enlargeText } from './support/largeText.js';
import { see } from './support/steps.js';
import { tour, TOUR_DEVICE } from './support/tour.js';

const SETTLE_MS = 300;

let rig;
before(async () => {
  rig = await startRig();
});
after(() => rig.close());

const seriousViolations = async (page) => {
  // axe reads only the words in view, so it would take a row that the screen cuts for a mislabelled one.
  const viewport = page.viewportSize();
  await page.setViewportSize({ ...viewport, height: 4000 });
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() => window.axe.run({ iframes: false }));
  await page.setViewportSize(viewport);
  // The panes follow the window a moment later, and would move from under the next click.
  await page.waitForTimeout(SETTLE_MS);
  return violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
};

const brokenTexts = (page) => page.evaluate(() => [...document.querySelectorAll('[dir=auto]')]
  .filter((text) => text.checkVisibility() && text.textContent)
  .filter((text) => {
    const { left, right } = text.getBoundingClientRect();
    // A toolbar scrolls sideways.
    const isCut = (left < 0 || right > window.innerWidth) && !text.closest('[role=toolbar]');
    return isCut || /\[missing |%\{|undefined|NaN/.test(text.textContent);
  })
  .map((text) => `text: ${text.textContent}`));

const VISITS = [
  ['in English on a small phone', { language: 'en', viewport: PHONE }],
  ['in French with large text', { language: 'fr', viewport: PHONE, large: true }],
  ['at a desk', { language: 'en', viewport: DESK }],
];

VISITS.forEach(([name, { language, viewport, large }]) => {
  test(`every screen ${name} is accessible and whole, and asks no host but ours`, async () => {
    const {
      page, context, requests, errors,
    } = await rig.openDevice({ ...TOUR_DEVICE, viewport, locale: language });
    const faults = [];
    await tour(page, language, async (screen) => {
      if (large) await enlargeText(page);
      await page.waitForTimeout(SETTLE_MS);
      faults.push(...[...await seriousViolations(page), ...await brokenTexts(page)].map((fault) => `${screen}, ${fault}`));
    });
    assert.deepEqual(faults, []);
    assert.equal(await page.locator('html').getAttribute('lang'), language);
    assert.deepEqual(errors, []);
    assert.deepEqual(requests.filter((url) => /^(http|ws)/.test(url) && !url.startsWith(`${rig.url}/`)), []);
    await context.close();
  });
});

test('the way from first site to a filtered list works by keyboard alone', async () => {
  const { page } = await rig.openDevice({ viewport: DESK });
  const tabTo = async (label) => {
    const target = page.getByLabel(label, { exact: true }).filter({ visible: true }).last();
    await target.waitFor();
    for (let presses = 0; !await target.evaluate((node) => node === document.activeElement); presses += 1) {
      assert.ok(presses < 30, `Tab reaches ${label}`);
      await page.keyboard.press('Tab');
    }
  };
  const activate = async (label, key = 'Enter') => {
    await tabTo(label);
    await page.keyboard.press(key);
  };

  await activate('Continue offline');
  await activate('Create site');
  await tabTo('Site name');
  await page.keyboard.type('North Ridge');
  await activate('Save site');
  await activate(/^North Ridge,/);
  await activate('Import');
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), activate('Choose file')]);
  await chooser.setFiles('examples/plots.csv');
  await activate(/^Import \d+ farms$/);
  await activate('Show farms');
  await activate('Filter');
  await activate('Errors', 'Space');
  await page.keyboard.press('Escape');
  await see(page, /^1 of \d+ farms$/);
  assert.equal(await page.getByRole('dialog').count(), 0);
});
