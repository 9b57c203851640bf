const MAX_NESTING = 4;

const isPosition = (value) => Array.isArray(value) && Number.isFinite(value[0]) && Number.isFinite(value[1]);
const isListOf = (test) => (value) => Array.isArray(value) && value.length > 0 && value.every(test);
const isPath = isListOf(isPosition);

const UNREADABLE = [{}];

function piecesOfGeometry(geometry, depth) {
  const type = String(geometry?.type).toLowerCase();
  const { coordinates, geometries } = geometry ?? {};
  if (type === 'point' && isPosition(coordinates)) return [{ point: coordinates }];
  if (type === 'linestring' && isPath(coordinates)) return [{ line: coordinates }];
  if (type === 'polygon' && isListOf(isPath)(coordinates)) return [{ rings: coordinates }];
  const members = type.startsWith('multi') && Array.isArray(coordinates)
    ? coordinates.map((member) => ({ type: type.slice('multi'.length), coordinates: member }))
    : geometries;
  if (!Array.isArray(members) || depth === MAX_NESTING) return UNREADABLE;
  return members.flatMap((member) => piecesOfGeometry(member, depth + 1));
}

/**
 * What the geometry of a farm, or of checkPlot's inputs, is made of, whether or not it can be used.
 * @returns {Array<{point?: number[], line?: Array, rings?: Array}>} a piece that cannot be read is empty
 */
export function piecesOf({
  polygon, point, longitude, latitude, unreadShape,
}) {
  if (polygon) return [{ rings: [polygon] }];
  if (point || typeof latitude === 'number') return [{ point: point ?? [longitude, latitude] }];
  try {
    return piecesOfGeometry(JSON.parse(unreadShape.text), 0);
  } catch {
    return UNREADABLE;
  }
}
