import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { FIVE_ROWS } from '../tests/support/plotFiles.js';
import { startRig } from './support/browser.js';
import {
  button, chooseFile, continueOffline, press, startInSite, type,
} from './support/steps.js';

let rig;
before(async () => {
  rig = await startRig();
});
after(() => rig.close());

// The second tap goes to the same place on the glass, whatever has come to lie there.
const doubleTap = async (page, name, gapMs) => {
  await button(page, name).hover();
  await page.mouse.down();
  await page.mouse.up();
  await page.waitForTimeout(gapMs);
  await page.mouse.down();
  await page.mouse.up();
};

[0, 200].forEach((gapMs) => {
  test(`two taps ${gapMs} ms apart import once and leave the summary on show`, async () => {
    const { page } = await rig.openDevice();
    await startInSite(page);
    await press(page, 'Import');
    await chooseFile(page, 'five.csv', FIVE_ROWS);
    await doubleTap(page, /^Import \d+ farms$/, gapMs);
    await press(page, 'Show farms');
    await button(page, 'Map').waitFor();
  });

  test(`two taps ${gapMs} ms apart leave open the sheet that the first one opened`, async () => {
    const { page } = await rig.openDevice();
    await continueOffline(page);
    await press(page, 'Create site');
    await type(page, 'Site name', 'North Ridge');
    await doubleTap(page, 'Back', gapMs);
    await press(page, 'Keep editing');
    assert.equal(await page.getByRole('textbox', { name: 'Site name' }).inputValue(), 'North Ridge');
  });
});
