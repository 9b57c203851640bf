import { refuseOversized } from '../plots/formats/fileSize';
import { textOfBytes } from './filesText';

// Browsers drop downloads that start in quick succession.
const PAUSE_BETWEEN_DOWNLOADS_MS = 250;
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
  return { name: file.name, text: textOfBytes(new Uint8Array(await file.arrayBuffer())) };
};

const download = ({ name, mimeType, text }) => {
  const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), KEEP_DOWNLOAD_ADDRESS_MS);
};

export const shareFiles = async ([first, ...others]) => {
  download(first);
  for (const file of others) {
    await new Promise((resolve) => {
      setTimeout(resolve, PAUSE_BETWEEN_DOWNLOADS_MS);
    });
    download(file);
  }
  return true;
};
