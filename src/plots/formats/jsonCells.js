// The two cells of an export that hold JSON. People can edit them, so nothing in them is taken on trust.
import { MAX_TEXT_LENGTH } from '../limits.js';
import { parsedOrNull } from './table/cells.js';

const isText = (value) => typeof value === 'string' && value.length <= MAX_TEXT_LENGTH;

const isPairOf = (test) => (value) => Array.isArray(value) && value.length === 2 && value.every(test);

const isSide = isPairOf(isPairOf(Number.isFinite));

/** What was observed when the geometry was made, or null when nothing was. */
export function writeCaptureNotes({
  accuracyM, lowAccuracy, unwalkedSides, repaired,
}) {
  if (!accuracyM && !lowAccuracy && !unwalkedSides && !repaired) return null;
  return JSON.stringify({
    accuracyM: accuracyM ?? undefined, lowAccuracy, unwalkedSides, repaired,
  });
}

export function readCaptureNotes(text) {
  const notes = parsedOrNull(text);
  return notes && {
    accuracyM: Number.isFinite(notes.accuracyM) && notes.accuracyM > 0 ? notes.accuracyM : null,
    lowAccuracy: notes.lowAccuracy === true,
    unwalkedSides: Array.isArray(notes.unwalkedSides) ? notes.unwalkedSides.filter(isSide) : null,
    repaired: /^[a-z-]{1,30}$/.test(notes.repaired ?? '') ? String(notes.repaired) : null,
  };
}

/** A farm's accepted warnings, or null when the text is not such a list. */
export function readAccepted(text) {
  const list = parsedOrNull(text);
  const isEntry = (entry) => isText(entry?.code) && isText(entry.basis) && isText(entry.note ?? '');
  return Array.isArray(list) && list.every(isEntry) ? list : null;
}
