import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import {
  errorCodes, keepLocalCopy, pick,
} from '@react-native-documents/picker';
import RNFS from 'react-native-fs';
import Share from 'react-native-share';

import { refuseOversized } from '../plots/formats/table/fileSize';
import { cutText } from './cutText';
import { textOfBytes } from './filesText';
import { runSteps } from './runSteps';

// Bytes cross to native code as base64; in pieces, the screen keeps moving meanwhile.
const PIECE_BYTES = 3 * 64 * 1024;
// The share library's FileProvider hands out only what lies in the cache.
const EXPORTS_FOLDER = `${RNFS.CachesDirectoryPath}/exports`;
// A mail app may read its attachment long after the share sheet has closed.
const KEEP_EXPORTS_MS = 24 * 60 * 60 * 1000;

function* bytesOfBase64(base64, size) {
  const bytes = new Uint8Array(size);
  for (let start = 0; start < size; start += PIECE_BYTES) {
    bytes.set(fromBase64(base64.slice((start / 3) * 4, ((start + PIECE_BYTES) / 3) * 4)), start);
    yield start / size;
  }
  return bytes;
}

const writeText = async (path, text) => {
  await RNFS.writeFile(path, '', 'base64');
  for (const piece of cutText(text, PIECE_BYTES)) {
    await RNFS.appendFile(path, toBase64(utf8fromStringLoose(piece)), 'base64');
  }
};

// A content:// address cannot always be measured, so we work on a copy.
const readPicked = async (uri) => {
  const [copy] = await keepLocalCopy({ files: [{ uri, fileName: 'import' }], destination: 'cachesDirectory' });
  if (copy.status !== 'success') throw new Error(copy.copyError);
  const path = decodeURIComponent(copy.localUri.replace('file://', ''));
  try {
    const { size } = await RNFS.stat(path);
    refuseOversized(size);
    // The library's own 'utf8' mode holds Hermes for ten seconds on 10 MB.
    const base64 = await RNFS.readFile(path, 'base64');
    const bytes = await runSteps(bytesOfBase64(base64, size));
    return await runSteps(textOfBytes(bytes));
  } finally {
    await RNFS.unlink(path.slice(0, path.lastIndexOf('/')));
  }
};

/** Resolves to `{ name, text }`, or to null when the user picks nothing. */
export const pickTextFile = async () => {
  // Every type is offered: phones know no type for GeoJSON, and several for CSV.
  const [picked] = await pick().catch((error) => {
    if (error.code === errorCodes.OPERATION_CANCELED) return [];
    throw error;
  });
  if (!picked) return null;
  refuseOversized(picked.size ?? 0);
  // Android's picker fails to copy an empty file.
  return { name: picked.name ?? '', text: picked.size === 0 ? '' : await readPicked(picked.uri) };
};

const removeOldExports = async () => {
  const folders = await RNFS.readDir(EXPORTS_FOLDER);
  const old = folders.filter(({ name }) => Math.abs(Date.now() - Number(name)) > KEEP_EXPORTS_MS);
  await Promise.all(old.map(({ path }) => RNFS.unlink(path)));
};

/** Opens the share sheet with the files. Android does not tell a share from Cancel, so there is no result. */
export const shareFiles = async (files) => {
  const folder = `${EXPORTS_FOLDER}/${Date.now()}`;
  await RNFS.mkdir(folder);
  await removeOldExports();
  try {
    for (const { name, text } of files) await writeText(`${folder}/${name}`, text);
  } catch (error) {
    await RNFS.unlink(folder);
    throw error;
  }

  const urls = files.map(({ name }) => `file://${folder}/${encodeURIComponent(name)}`);
  // More apps accept a single attachment than a list of one.
  const attachments = urls.length === 1 ? { url: urls[0] } : { urls };
  const type = files.every(({ mimeType }) => mimeType === files[0].mimeType) ? files[0].mimeType : '*/*';
  await Share.open({ ...attachments, type, failOnCancel: false });
};
