import { readFileSync } from 'node:fs';
import en from '../../src/i18n/locales/en.js';
import fr from '../../src/i18n/locales/fr.js';
import {
  button, choose, press, see, tick, type,
} from './steps.js';

const SITE = 'North Ridge';
const CORNERS = [[0.3, 0.35], [0.7, 0.3], [0.75, 0.6], [0.35, 0.65]];

export const TOUR_DEVICE = {
  permissions: ['geolocation'], geolocation: { latitude: 6.203817, longitude: -2.486031, accuracy: 8 },
};

/** A label by its key; one with values becomes a pattern. */
const labelsIn = (language) => (key) => {
  const entry = key.split('.').reduce((tree, name) => tree[name], { en, fr }[language]);
  const text = entry.other ?? entry;
  return text.includes('%{') ? new RegExp(`^${text.replace(/%\{\w+\}/g, '.+')}$`) : text;
};

/** Goes through every screen as a new user would, and awaits `visit(name)` at each. */
export const tour = async (page, language, visit) => {
  const label = labelsIn(language);
  const go = async (...keys) => {
    for (const key of keys) await press(page, label(key));
  };
  const stop = async (name, ...keysToLeave) => {
    await visit(name);
    await go(...keysToLeave);
  };
  const offer = async (name, content) => {
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), go('import.chooseFile')]);
    await chooser.setFiles({ name, mimeType: 'text/csv', buffer: content });
  };

  await see(page, label('welcome.purpose'));
  await stop('welcome', 'account.signIn');
  await stop('sign-in', 'common.back', 'welcome.offline');
  await stop('sites-empty', 'sites.create');
  await type(page, label('siteForm.fields.name'), SITE);
  await type(page, label('siteForm.fields.village'), 'Kibo');
  await stop('site-form');
  await press(page, new RegExp(`^${label('siteForm.fields.country')}:`));
  await page.getByRole('searchbox', { name: label('country.search') }).fill('gh');
  await stop('country');
  await press(page, 'Ghana, GH');
  await go('siteForm.save');
  await press(page, new RegExp(`^${SITE},`));
  await stop('farms-empty', 'farms.import');
  await stop('import');

  await offer('plots.csv', readFileSync('examples/plots.csv'));
  await button(page, label('import.confirm')).waitFor();
  await stop('import-preview', 'import.columns.open');
  await stop('import-columns', 'import.columns.next');
  await page.getByRole('checkbox', { name: new RegExp(`^${label('import.groups.warned')}`) }).click();
  await stop('import-rows', 'import.confirm');
  await see(page, label('import.summary.title'));
  await stop('import-summary', 'import.summary.showFarms');
  await stop('farms', 'farms.filter');
  await stop('filters', 'common.close', 'farms.map');
  await stop('site-map', 'common.back', 'selection.start', 'selection.all');
  await stop('selection', 'selection.move');
  await stop('move', 'common.cancel', 'selection.end');

  await page.getByRole('checkbox', { name: new RegExp(`^${label('farms.readiness.warning')}`) }).click();
  await button(page, new RegExp(`, ${label('findingTitles.overlap')},`)).first().click();
  await stop('details', 'common.back', 'farms.export');
  await see(page, label('export.goesIn'));
  await stop('export');
  await tick(page, label('export.formats.csv'));
  await go('common.back', 'farms.add');

  await type(page, label('farmForm.farmerName'), 'Asha Mwangi');
  await choose(page, label('farmForm.commodity'), label('commodities.cocoa'));
  await stop('farm-form', 'farmForm.capturePoint');
  await see(page, label('location.accuracy'));
  await stop('point', 'common.back', 'farmForm.mapBoundary');
  await page.getByLabel(label('boundary.tap'), { exact: true }).click();
  const map = await page.locator('iframe').filter({ visible: true }).boundingBox();
  for (const [x, y] of CORNERS) {
    await page.mouse.click(map.x + x * map.width, map.y + y * map.height, { delay: 400 });
  }
  await stop('boundary', 'common.back');
  await page.reload();

  await button(page, label('draft.continue')).waitFor();
  await stop('sites', 'common.menu');
  await stop('menu', 'sites.backup');
  await stop('backup', 'common.back', 'common.menu', 'sites.settings');
  await stop('settings');
};
