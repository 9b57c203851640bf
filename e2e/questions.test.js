import assert from 'node:assert/strict';
import {
  after, afterEach, before, beforeEach, test,
} from 'node:test';
import Papa from 'papaparse';
import { startRig } from './support/browser.js';
import {
  button, choose, chooseFile, confirmImport, download, figure, press, see, startInSite, tick, type,
} from './support/steps.js';

const CORNERS = ['-2.487631,6.204517', '-2.486731,6.204517', '-2.486731,6.205417', '-2.487631,6.205417'];

let rig;
let device;
let page;

const noFigure = (label) => page.getByRole('checkbox', { name: new RegExp(`^${label}: [1-9]`) })
  .waitFor({ state: 'detached' });

const preview = async (...lines) => {
  await press(page, 'Import');
  await chooseFile(page, 'plots.csv', lines.join('\n'));
};

/** Imports the preview, and gives the site's farms as the rows of its CSV export. */
const imported = async () => {
  await confirmImport(page);
  await press(page, 'Export');
  await tick(page, 'CSV');
  const [file] = await download(page, 'Download file');
  return Papa.parse(file.text.trim(), { header: true }).data;
};

before(async () => {
  rig = await startRig();
});
after(() => rig.close());
beforeEach(async () => {
  device = await rig.openDevice();
  ({ page } = device);
  await startInSite(page);
});
afterEach(async () => {
  await device.context.close();
  assert.deepEqual(device.errors, []);
});

test('pairs of unknown order wait for an answer, which shows both places and can be changed', async () => {
  await preview('farmer_name\tcrop\tplot_boundary', `Ama\tcocoa\t${CORNERS.join(';')}`);
  await button(page, 'Nothing to import').waitFor();
  await tick(page, 'Latitude first: 2.49° south, 6.2° east');
  await see(page, /^The plots lie around 2.49° south/);
  await tick(page, 'Longitude first: 6.2° north, 2.49° west');
  await see(page, /^The plots lie around 6.2° north/);
  const [farm] = await imported();
  assert.deepEqual([farm.latitude, farm.longitude], ['6.204967', '-2.487181']);
});

test('a column of single pairs starts latitude first, and can be turned round', async () => {
  await preview('farmer_name;crop;size;GPS;polygon', `Ama;cocoa;2;${CORNERS[0]};`);
  assert.equal(await page.getByRole('checkbox', { name: /^Latitude first/ }).isChecked(), true);
  await tick(page, /^Longitude first/);
  await see(page, /^The plots lie around 6.2° north/);
  assert.equal((await imported())[0].longitude, '-2.487631');
});

test('the letter O is asked about where no header tells the language', async () => {
  await preview('name,crop,size,lat,lon', 'Peter,coffee,2,0.552234 S,36.941234 O');
  await button(page, 'Nothing to import').waitFor();
  await tick(page, 'East (Ost)');
  assert.equal((await imported())[0].longitude, '36.941234');
});

test('the decimal mark and the order of dates are each answered once', async () => {
  await preview(
    'name;crop;lat;lon;size;date',
    'Ama;cocoa;6.204517;-2.487631;1,250;03/04/2026',
    'Kofi;cocoa;6.214517;-2.487631;2,500;05/04/2026',
  );
  await tick(page, 'Comma: about 1.25');
  await figure(page, 'Warnings: 2');
  await tick(page, 'Day first: 3 Apr 2026');
  await noFigure('Warnings');
  assert.deepEqual(
    (await imported()).map((farm) => [farm.size, farm.captured_at.slice(0, 10)]).sort(),
    [['1.25', '2026-04-03'], ['2.5', '2026-04-05']],
  );
});

test('unknown commodities, countries and units are assigned', async () => {
  await preview(
    'name,crop,country,size,unit,lat,lon',
    'Marie,Kaffee,Congo,2,Hktr,0.491234,29.471234',
    ...['Maize', 'Beans', 'Yams', 'Kakaobohnen'].map((crop, index) => `Grower ${index},${crop},CD,1,ha,0.5${index}1234,29.471234`),
  );
  await choose(page, '“Hktr” means', 'Hectares');
  await figure(page, 'Need fixing: 1');
  await press(page, /^“Congo” means/);
  await page.getByRole('dialog').getByRole('searchbox').fill('Congo');
  await press(page, /, CD$/);
  await noFigure('Need fixing');
  await choose(page, '“Kaffee” means', 'Coffee');
  await press(page, /^Show more/);
  await choose(page, '“Kakaobohnen” means', 'Cocoa');
  await figure(page, 'Warnings: 3');
  const farms = await imported();
  const marie = farms.find((farm) => farm.farmer_name === 'Marie');
  assert.deepEqual([marie.commodity, marie.country, marie.size_unit], ['coffee', 'CD', 'ha']);
  assert.deepEqual(farms.map((farm) => farm.commodity).sort(), ['Beans', 'Maize', 'Yams', 'cocoa', 'coffee']);
});

test('points without a size take the one that is given', async () => {
  await preview('name,crop,lat,lon', 'Ama,cocoa,6.204517,-2.487631');
  await type(page, 'Size of points without one', 'two');
  await see(page, 'The size must be a number above 0.');
  await type(page, 'Size of points without one', '2,5');
  assert.equal((await imported())[0].size, '2.5');
});

test('rows that are corners are joined when the user says so', async () => {
  await preview('plot_id,name,crop,size,lon,lat', ...CORNERS.map((corner) => `P-1,Ama,cocoa,1,${corner}`));
  await figure(page, 'Invalid: 4');
  await page.getByRole('switch', { name: 'Each row is a corner' }).click();
  await figure(page, 'Valid: 1');
  assert.deepEqual((await imported()).map((farm) => JSON.parse(farm.polygon).length), [5]);
});

test('refused rows are read again with the answers of their first file', async () => {
  await preview(
    'name;crop;size;GPS',
    `Ama;Kaffee;2;${CORNERS[0]}`,
    `Kofi;Kaffee;two;${CORNERS[2]}`,
  );
  await tick(page, /^Longitude first/);
  await choose(page, '“Kaffee” means', 'Coffee');
  await noFigure('Warnings');
  const [refused] = await download(page, 'Save refused rows');
  await confirmImport(page);
  await preview(refused.text.replace(';two;', ';3;'));
  const kofi = (await imported()).find((farm) => farm.farmer_name === 'Kofi');
  assert.deepEqual([kofi.commodity, kofi.size, kofi.latitude], ['coffee', '3', '6.205417']);
});

test('a zipped shapefile is told what it is', async () => {
  await press(page, 'Import');
  await chooseFile(page, 'plots.zip', Buffer.from('PK\x03\x04\xff plots.shp plots.dbf', 'latin1'));
  await see(page, /^The file is a zipped shapefile/);
  assert.equal(await button(page, 'Choose file').isEnabled(), true);
});
