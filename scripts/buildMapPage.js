// Bundles Leaflet and the map's own script into build/mapPage.js, as text. The phones need it as text
// because the map runs in a WebView, and Hermes keeps no source of its functions.
import { createHash } from 'node:crypto';
import {
  mkdir, readFile, rename, writeFile,
} from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { build } from 'vite';

const inProject = (path) => fileURLToPath(new URL(`../${path}`, import.meta.url));

const [{ output }] = await build({
  configFile: false,
  publicDir: false,
  logLevel: 'warn',
  build: {
    write: false,
    // Android 7.0 came with Chrome 51, and a cheap phone may never have updated its WebView.
    target: 'chrome51',
    rolldownOptions: { output: { intro: await readFile(inProject('web/oldWebView.js'), 'utf8') } },
    lib: {
      entry: inProject('src/components/map/page/main.js'), formats: ['iife'], name: 'mapPage', cssFileName: 'map',
    },
  },
});

const script = output.find(({ type }) => type === 'chunk').code;
const style = output.find(({ fileName }) => fileName.endsWith('.css')).source;
const scriptHash = `sha256-${createHash('sha256').update(script).digest('base64')}`;

// Renamed into place, so that a bundler running beside this one never reads half a file.
const unfinished = inProject(`build/mapPage.${process.pid}.tmp`);
await mkdir(inProject('build'), { recursive: true });
await writeFile(unfinished, `export default ${JSON.stringify({ script, scriptHash, style })};\n`);
await rename(unfinished, inProject('build/mapPage.js'));
