import { refuseOversized } from '../plots/formats/table/fileSize';
import { cutText } from './cutText';
import { textOfBytes } from './filesText';
import { runMap, runSteps } from './runSteps';

// Browsers drop downloads that start in quick succession.
const PAUSE_BETWEEN_DOWNLOADS_MS = 250;
// Encoding a whole large file at once would freeze the page.
const PIECE_LENGTH = 250_000;
const KEEP_DOWNLOAD_ADDRESS_MS = 60_000;

const chooseFile = () => new Promise((resolve) => {
  const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true });
  const settle = () => {
    input.remove();
    resolve(input.files[0]);
  };
  input.addEventListener('change', settle);
  input.addEventListener('cancel', settle);
  document.body.append(input);
  input.click();
});

export const pickTextFile = async () => {
  const file = await chooseFile();
  if (!file) return null;
  refuseOversized(file.size);
  const bytes = new Uint8Array(await file.arrayBuffer());
  return { name: file.name, text: await runSteps(textOfBytes(bytes)) };
};

const download = async ({ name, mimeType, text }) => {
  const pieces = await runMap(cutText(text, PIECE_LENGTH), (piece) => new Blob([piece]));
  const href = URL.createObjectURL(new Blob(pieces, { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), KEEP_DOWNLOAD_ADDRESS_MS);
};

export const shareFiles = async ([first, ...others]) => {
  await download(first);
  for (const file of others) {
    await new Promise((resolve) => {
      setTimeout(resolve, PAUSE_BETWEEN_DOWNLOADS_MS);
    });
    await download(file);
  }
};
