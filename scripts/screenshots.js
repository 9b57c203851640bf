// Takes the pictures in docs/images/ from the built app: npm run build && node scripts/screenshots.js
import { startRig } from '../e2e/support/browser.js';
import { tour, TOUR_DEVICE } from '../e2e/support/tour.js';

const SHOWN = ['site-form', 'import-preview', 'import-columns', 'farms', 'site-map', 'details', 'export', 'farm-form', 'boundary'];
// Long enough for a toast to go and the map to draw.
const SETTLE_MS = 2500;

const rig = await startRig();
try {
  const { page } = await rig.openDevice({ ...TOUR_DEVICE, deviceScaleFactor: 1.5 });
  await tour(page, 'en', async (screen) => {
    if (!SHOWN.includes(screen)) return;
    await page.waitForTimeout(SETTLE_MS);
    await page.screenshot({ path: `docs/images/${screen}.png` });
  });
} finally {
  await rig.close();
}
