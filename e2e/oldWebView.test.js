import assert from 'node:assert/strict';
import { test } from 'node:test';
import { Linter } from 'eslint';
import mapPage from '../build/mapPage.js';
import { MESSY } from '../tests/support/plotFiles.js';
import { startRig } from './support/browser.js';
import { importFile, press, startInSite } from './support/steps.js';

// What came after Chrome 51, which Android 7.0 was sold with.
const NEWER = {
  Object: 'entries values fromEntries hasOwn groupBy getOwnPropertyDescriptors',
  'Array.prototype': 'at flat flatMap values findLast findLastIndex toSorted toReversed toSpliced with',
  'String.prototype': 'at padStart padEnd trimStart trimEnd matchAll replaceAll',
  'Promise.prototype': 'finally',
  'Iterator.prototype': 'map filter forEach find some every reduce toArray',
  'Element.prototype': 'append prepend before after replaceWith replaceChildren toggleAttribute',
  'CanvasRenderingContext2D.prototype': 'roundRect',
  window: 'globalThis structuredClone queueMicrotask ResizeObserver AbortController PointerEvent',
};

const REMOVALS = Object.entries(NEWER)
  .flatMap(([owner, names]) => names.split(' ').map((name) => `delete ${owner}.${name};`)).join('');

// Written into the page itself: an init script may reach a sandboxed frame after its own script has run.
const startMapPagesWith = (script) => {
  const { setAttribute } = Element.prototype;
  HTMLIFrameElement.prototype.setAttribute = function set(name, value) {
    const text = /^srcdoc$/i.test(name) ? value.replace('<body>', `<body data-old><script>${script}</script>`) : value;
    setAttribute.call(this, name, text);
  };
};

test('the map page is ES2015, the most that Chrome 51 parses', () => {
  const problems = new Linter().verify(mapPage.script, { languageOptions: { ecmaVersion: 2015, sourceType: 'script' } });
  assert.deepEqual(problems, []);
});

test('the map draws plots and takes a tap without what Chrome 51 lacks', async (context) => {
  const rig = await startRig();
  context.after(() => rig.close());
  const { page, errors } = await rig.openDevice({ bypassCSP: true });
  await page.evaluate(startMapPagesWith, REMOVALS);
  await startInSite(page);
  await importFile(page, 'messy.csv', MESSY);
  await press(page, 'Map');

  const map = page.locator('iframe').last().contentFrame();
  await map.locator('[data-old] canvas[width]').first().waitFor();
  await map.locator('#map').click();
  assert.deepEqual(errors, []);
});
