// Parsing 10 MB at once would freeze the screen, so a collection is cut between its features. No cut is taken
// on trust: one inside a feature or a text gives a piece that is not JSON, and then the rest stays whole.
import { FileProblem } from '../../FileProblem.js';
import { excerpt } from '../../words.js';
import { cellText, parsedOrNull } from './cells.js';

const BATCH_LENGTH = 100000;
const LIST_START = /^\s*\[|"features"\s*:\s*\[/;
const OPENING = /^\s*\{\s*("type"\s*:\s*"Feature"|"\w+")/;
const WGS84_NAME = /(CRS:?84h?|EPSG\D*(\d+(\.\d+)*[:/])?(4326|4979)|^4326|^WGS ?_?(19)?84)$/i;

export const isObject = (value) => typeof value === 'object' && value !== null && !Array.isArray(value);

function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch (error) {
    if (error instanceof RangeError) throw new FileProblem('json-broken', { variant: 'deep' });
    throw new FileProblem('json-broken', { params: { detail: error.message.slice(0, 100) } });
  }
}

export function refuseOtherCrs(holder) {
  const crs = holder?.crs;
  if (!crs) return;
  const name = cellText(crs.properties?.name ?? crs.properties?.code ?? crs.properties?.href ?? crs);
  if (!WGS84_NAME.test(name.slice(0, 200))) throw new FileProblem('crs-not-wgs84', { params: { name: excerpt(name) } });
}

const isFeature = (value) => isObject(value) && ('geometry' in value || 'coordinates' in value
  || cellText(value.type).toLowerCase() === 'feature');

function featuresOf(root) {
  if (Array.isArray(root?.features)) return root.features;
  if (Array.isArray(root) && root.some(isFeature)) return root;
  if (isFeature(root)) return [root];
  throw new FileProblem('not-geojson');
}

/** The text of a collection, or of a bare list, up to its first feature, else null. */
function headOf(text) {
  const start = LIST_START.exec(text.slice(0, BATCH_LENGTH));
  const head = start && text.slice(0, start.index + start[0].length);
  return head && (head.trim() === '[' || parsedOrNull(`${head}]}`)?.features) ? head : null;
}

/** Finds the gaps before objects that open as the first feature does, which those inside one seldom do. */
function gapAfter(head, text) {
  const opening = OPENING.exec(text.slice(head.length, BATCH_LENGTH));
  return opening && new RegExp(`\\}\\s*,(?=\\s*\\{\\s*${opening[1]})`, 'g');
}

/** Each `{ features, progress }` of a GeoJSON text, in order. Throws a FileProblem when it is unusable. */
export function* featureBatches(text) {
  const head = headOf(text);
  const gap = head && gapAfter(head, text);
  let from = head?.length;
  while (gap) {
    gap.lastIndex = from + BATCH_LENGTH;
    const cut = gap.exec(text);
    const features = cut && parsedOrNull(`[${text.slice(from, cut.index + 1)}]`);
    if (!features) break;
    from = gap.lastIndex;
    yield { features, progress: from / text.length };
  }
  // Only the whole text can say where it is broken.
  const root = (head && parsedOrNull(head + text.slice(from))) || parseJson(text);
  const features = featuresOf(root);
  refuseOtherCrs(root);
  yield { features, progress: 1 };
}
