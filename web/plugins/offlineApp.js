import { createHash } from 'node:crypto';
import {
  readdirSync, readFileSync, statSync, writeFileSync,
} from 'node:fs';
import { join } from 'node:path';

const WORKER = new URL('../offlineWorker.js', import.meta.url);

/** A Vite plugin that writes the service worker, headed by the list of this build's files. */
export const offlineApp = () => ({
  name: 'offline-app',
  writeBundle({ dir }) {
    const files = readdirSync(dir, { recursive: true })
      .filter((file) => file !== 'offlineWorker.js' && statSync(join(dir, file)).isFile())
      .sort();
    // Browsers install a worker anew only when its text changes.
    const hash = createHash('sha256');
    files.forEach((file) => hash.update(readFileSync(join(dir, file))));
    const release = { id: hash.digest('hex').slice(0, 16), paths: files.map((file) => `/${file.replaceAll('\\', '/')}`) };
    writeFileSync(join(dir, 'offlineWorker.js'), `const RELEASE = ${JSON.stringify(release)};\n${readFileSync(WORKER, 'utf8')}`);
  },
});
