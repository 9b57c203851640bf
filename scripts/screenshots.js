// Takes the pictures in docs/images/ from the built app: npm run build && node scripts/screenshots.js
import { DESK, PHONE, startRig } from '../e2e/support/browser.js';
import { tour, TOUR_DEVICE } from '../e2e/support/tour.js';

const SHOWN = new Map([
  [PHONE, [
    'site-form', 'import-register', 'import-updates', 'import-questions', 'farms', 'details', 'repair', 'lot', 'export',
    'farm-form', 'boundary',
  ]],
  [DESK, ['desk']],
]);
// Long enough for a toast to go and the map to draw.
const SETTLE_MS = 2500;

const rig = await startRig();
try {
  for (const [viewport, screens] of SHOWN) {
    const deviceScaleFactor = viewport === PHONE ? 1.5 : 1;
    const { page } = await rig.openDevice({ ...TOUR_DEVICE, viewport, deviceScaleFactor });
    await tour(page, 'en', async (screen) => {
      if (!screens.includes(screen)) return;
      await page.waitForTimeout(SETTLE_MS);
      await page.screenshot({ path: `docs/images/${screen}.png` });
    });
  }
} finally {
  await rig.close();
}
