// Redraws every committed icon from assets/mark.svg. Needs rsvg-convert (librsvg).
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';

import { colors } from '../src/themes/theme.js';

const ANDROID_DENSITIES = {
  mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4,
};

const mark = readFileSync('assets/mark.svg', 'utf8');

// `share` is the mark's width in hundredths of the icon's; `corner` is null for no ground.
const icon = (share, corner) => {
  const margin = (100 - share) / 2;
  const ground = corner === null ? '' : `<rect width="100" height="100" rx="${corner}" fill="${colors.header}"/>`;
  const placed = mark.replace('<svg', `<svg x="${margin}" y="${margin}" width="${share}" height="${share}"`);
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">${ground}${placed}</svg>\n`;
};

const draw = (file, pixels, svg) => {
  mkdirSync(dirname(file), { recursive: true });
  execFileSync('rsvg-convert', ['--width', `${pixels}`, '--output', file], { input: svg });
};

for (const [density, scale] of Object.entries(ANDROID_DENSITIES)) {
  const folder = `android/app/src/main/res/mipmap-${density}`;
  draw(`${folder}/ic_launcher.png`, 48 * scale, icon(80, 18));
  // A launcher may cut away all but a circle 61% wide.
  draw(`${folder}/ic_launcher_foreground.png`, 108 * scale, icon(54, null));
}
draw('ios/FarmTrace/Images.xcassets/AppIcon.appiconset/icon.png', 1024, icon(74, 0));
draw('web/public/icon-192.png', 192, icon(80, 18));
draw('web/public/icon-512.png', 512, icon(68, 0));
writeFileSync('web/public/icon.svg', icon(88, 18));
