import { utf8toString } from '@exodus/bytes/utf8.js';

import { FileProblem } from '../plots/FileProblem';
import { refuseOtherFormats } from '../plots/formats/table/otherFormats';

const PIECE_BYTES = 64 * 1024;

const continuesLetter = (byte) => byte >= 0x80 && byte < 0xC0;

/** Strict UTF-8 on every platform, in steps: Hermes has no TextDecoder of its own. */
export function* textOfBytes(bytes) {
  refuseOtherFormats(bytes);
  const pieces = [];
  for (let start = 0, end; start < bytes.length; start = end) {
    end = start + PIECE_BYTES;
    while (continuesLetter(bytes[end])) end += 1;
    try {
      pieces.push(utf8toString(bytes.subarray(start, end)));
    } catch {
      throw new FileProblem('not-utf8');
    }
    yield start / bytes.length;
  }
  return pieces.join('');
}
