import { utf8toString } from '@exodus/bytes/utf8.js';

import { FileProblem } from '../plots/FileProblem';
import { refuseOtherFormats } from '../plots/formats/table/otherFormats';

/** Strict UTF-8 on every platform: Hermes has no TextDecoder of its own. */
export const textOfBytes = (bytes) => {
  refuseOtherFormats(bytes);
  try {
    return utf8toString(bytes);
  } catch {
    throw new FileProblem('not-utf8');
  }
};
