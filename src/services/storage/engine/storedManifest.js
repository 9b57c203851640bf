import { firstManifest } from '../../../models/manifest';
import { MANIFEST_KEYS } from './keys';
import { StorageError } from '../StorageError';
import { entriesFor } from './values';

/** Nothing can be found without the manifest, so it is kept twice. */
export const manifestEntries = (manifest) => {
  const json = JSON.stringify(manifest);
  return MANIFEST_KEYS.flatMap((key) => entriesFor(key, json));
};

export const readManifest = async (values, report) => {
  const [main] = await values.read([MANIFEST_KEYS[0]], 'manifest');
  if (main.data) return main.data;

  const [copy] = await values.read([MANIFEST_KEYS[1]], 'manifest');
  if (copy.data) {
    report('index-damaged');
    return copy.data;
  }
  if (main.text !== null || (await values.keys()).length > 0) throw new StorageError(main.problem);

  const manifest = firstManifest();
  await values.write(manifestEntries(manifest));
  return manifest;
};
