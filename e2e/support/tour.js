import { readFileSync } from 'node:fs';
import en from '../../src/i18n/locales/en.js';
import fr from '../../src/i18n/locales/fr.js';
import {
  button, choose, press, see, tick, type,
} from './steps.js';

const SITE = 'North Ridge';
const CORNERS = [[0.3, 0.35], [0.7, 0.3], [0.75, 0.6], [0.35, 0.65]];

// A double, a small crossing, and a word that has to be asked about.
const UNTIDY = `farmer_name,commodity,size,latitude,longitude,polygon
Adjoa Sarpong,cocoa,1,6.215117,-2.470113,
Adjoa Sarpong,cocoa,,,,"[[-2.470513,6.214717],[-2.469613,6.214717],[-2.469613,6.215617],[-2.470513,6.215617]]"
Kwame Asare,Kaffee,,,,"[[-2.467631,6.214517],[-2.466691,6.214517],[-2.466731,6.214477],[-2.466731,6.215417],[-2.467631,6.215417]]"`;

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
  const isDesk = page.viewportSize().width >= 1000;
  const pick = (key) => page.getByRole('checkbox', { name: new RegExp(`^${label(key)}`) }).first().click();
  const offer = async (name, content = readFileSync(`examples/${name}`), key = 'import.chooseFile') => {
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), go(key)]);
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

  await offer('plots.csv');
  await button(page, label('import.confirm')).waitFor();
  await stop('import-preview', 'import.columns.open');
  await stop('import-columns', 'import.columns.next');
  await pick('import.groups.warned');
  await stop('import-rows', 'import.confirm');
  await see(page, label('import.summary.title'));
  await stop('import-summary', 'import.summary.showFarms');
  await stop('farms', 'farms.filter');
  await stop('filters', 'common.close', 'farms.map');
  await stop('site-map', 'common.back');
  if (isDesk) await tick(page, label('selection.all'));
  else await go('selection.start', 'selection.all');
  await stop('selection', 'selection.move');
  await stop('move', 'common.cancel', 'selection.end');

  await pick('farms.readiness.warning');
  await page.getByRole('heading', { name: /^4 \S+ 10 / }).waitFor();
  const overlapping = { name: new RegExp(label('findingTitles.overlap')) };
  if (isDesk) {
    await page.getByRole('row', overlapping).first().click();
    await stop('desk', 'details.title');
  } else await page.getByRole('button', overlapping).first().click();
  await page.getByRole('heading', { name: label('details.title'), exact: true, level: 1 }).waitFor();
  await stop('details', 'details.mends.giveStrip');
  await stop('repair', 'common.close', 'common.back', 'farms.import');

  await offer('register.csv');
  await page.getByRole('switch', { name: label('import.switches.keepRefused') }).click();
  await stop('import-register', 'import.confirm', 'import.summary.showFarms', 'farms.import');
  await offer('boundaries.geojson');
  await pick('import.groups.update');
  await stop('import-updates', 'import.confirm', 'import.summary.showFarms', 'farms.import');
  await offer('untidy.csv', Buffer.from(UNTIDY));
  await button(page, label('import.confirm')).waitFor();
  await stop('import-questions');
  await page.getByRole('switch', { name: label('import.switches.keepRefused') }).click();
  await go('import.confirm', 'import.summary.showFarms', 'mend.merge.review');
  await stop('doubles', 'common.back', 'mend.repair.review');
  await stop('repairs', 'common.back', 'common.back', 'lots.title');

  await stop('lots-empty', 'lots.create');
  await type(page, label('lots.fields.name'), 'October 1');
  await tick(page, label('commodities.cocoa'));
  await offer('deliveries.csv', undefined, 'lots.form.chooseFile');
  await see(page, label('lots.form.read'));
  await stop('lot-form', 'lots.form.save');
  await button(page, label('lots.send.first')).waitFor();
  await stop('lot', 'lots.send.first');
  await stop('lot-send', 'common.cancel', 'common.back');
  await stop('lots', 'common.back');
  await press(page, new RegExp(`^${SITE},`));
  await go('farms.export');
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
