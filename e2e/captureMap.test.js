import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { startRig } from './support/browser.js';
import {
  importFile, press, see, startInSite,
} from './support/steps.js';

// One boundary that spans 180°, on Taveuni.
const ACROSS_180 = `farmer_name;commodity;polygon
<img src=x onerror=alert(1)>;cocoa;[[179.999101,-16.800101],[-179.999101,-16.800101],[-179.999101,-16.799101],[179.999101,-16.799101]]`;
const ONE_PIXEL = 'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNkYPhfDwAChwGA60e6kgAAAABJRU5ErkJggg==';

let rig;
before(async () => {
  rig = await startRig();
});
after(() => rig.close());

const openSiteMap = async (prepare = () => {}, file = ACROSS_180) => {
  const device = await rig.openDevice({ serviceWorkers: 'block' });
  const { page } = device;
  await startInSite(page);
  await importFile(page, 'farms.csv', file);
  await prepare(device);
  await press(page, 'Map');
  const map = page.locator('iframe').last().contentFrame();
  await map.getByText(/^\d{2,3} m$/).waitFor();
  return { ...device, map };
};

test('a plot across 180° fills the map, can be tapped on either side, and its name stays out of the page', async () => {
  const { page, map, errors } = await openSiteMap();
  const { width, height } = await page.locator('iframe').last().boundingBox();
  assert.doesNotMatch(await map.locator('html').innerHTML(), /onerror=alert/);
  for (const side of [-50, 50]) {
    await map.locator('#map').click({ position: { x: width / 2 + side, y: height / 2 } });
    await see(page, '<img src=x onerror=alert(1)>');
  }
  assert.deepEqual(errors, []);
});

test('a site too large for one message reaches the map whole', async () => {
  const stacked = Array.from({ length: 2000 }, (_, index) => `Plot ${index};cocoa;1;6.70${index % 2 ? '0111' : '0911'};-1.610111`);
  const file = ['farmer_name;commodity;size;latitude;longitude', ...stacked, 'Zawadi;cocoa;1;6.700511;-1.610111'].join('\n');
  const { page, map } = await openSiteMap(undefined, file);
  const { width, height } = await page.locator('iframe').last().boundingBox();
  // Tiles get a size only once they have plots to paint.
  await map.locator('canvas[width]').first().waitFor();
  await map.locator('#map').click({ position: { x: width / 2 - 20, y: height / 2 } });
  await see(page, 'Zawadi');
});

test('without tiles the map is a grid that asks for a handful, however it is zoomed', async () => {
  let earlier;
  const { map, requests } = await openSiteMap((device) => {
    earlier = device.requests.length;
  });
  const zoomOut = map.getByRole('button', { name: 'Zoom out' });
  const { width, height } = await zoomOut.boundingBox();
  assert.ok(width >= 48 && height >= 48);
  while (!await map.getByText(/^\d+ km$/).isVisible()) await zoomOut.click();

  assert.ok(await map.locator('.grid .leaflet-tile').count() > 0);
  assert.ok(requests.slice(earlier).filter((url) => url.includes('/tiles/')).length <= 15);
});

test('a tile set that stops short of the zoom is stretched', async () => {
  const { map } = await openSiteMap(({ context }) => context.route('**/tiles/*/*/*', (route) => {
    const zoom = Number(new URL(route.request().url()).pathname.split('/')[2]);
    return route.fulfill(zoom > 15 ? { status: 404 } : { contentType: 'image/png', body: Buffer.from(ONE_PIXEL, 'base64') });
  }));
  const source = await map.locator('img.leaflet-tile-loaded').first().getAttribute('src');
  assert.ok(source.startsWith(`${rig.url}/tiles/15/`));
});

test('the map\'s page may load tiles from our server, and nothing else from it', async () => {
  const { map } = await openSiteMap();
  const blocked = await map.locator('body').evaluate((body, url) => new Promise((resolve) => {
    document.addEventListener('securitypolicyviolation', ({ effectiveDirective }) => resolve(effectiveDirective));
    new Image().src = `${url}/health`;
  }), rig.url);
  assert.equal(blocked, 'img-src');
});
