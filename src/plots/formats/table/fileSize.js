import { FileProblem } from '../../FileProblem.js';
import { MAX_FILE_BYTES } from '../../limits.js';

const MEGABYTE = 1024 * 1024;

/** Call it with a file's size in bytes before reading the file. */
export function refuseOversized(bytes) {
  if (bytes <= MAX_FILE_BYTES) return;
  const params = { size: Math.ceil((bytes / MEGABYTE) * 10) / 10, limit: MAX_FILE_BYTES / MEGABYTE };
  throw new FileProblem('file-too-large', { params });
}
