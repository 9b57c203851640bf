import { MICRO, wrapLongitude } from '../../geometry/coordinates.js';

const isOn180 = (corner) => Math.abs(corner[0]) === 180;

/** What is left of a ring without its edges along 180°: paths that start and end on that line. */
function pathsOf(ring) {
  const cut = ring.findIndex((corner, index) => isOn180(corner) && isOn180(ring.at(index - 1)));
  if (cut === -1) return [];
  const paths = [[]];
  [...ring.slice(cut), ...ring.slice(0, cut)].forEach((corner) => {
    const last = paths.at(-1).at(-1);
    if (last && isOn180(last) && isOn180(corner)) paths.push([]);
    paths.at(-1).push(corner);
  });
  return paths.filter((path) => path.length > 2);
}

/** Whether a corner only marks where a straight side was cut. */
function isCutMark(corner, index, ring) {
  if (!isOn180(corner)) return false;
  const [[x1, y1], [x2, y2]] = [ring.at(index - 1), ring[(index + 1) % ring.length]]
    .map(([lon, lat]) => [wrapLongitude(lon - corner[0]), lat - corner[1]]);
  return x1 * x2 < 0 && Math.abs((x1 * y2 - x2 * y1) / (x2 - x1)) <= 1 / MICRO;
}

/** The corners of the one boundary that was cut at 180° into these rings, else null. */
export function joinAt180(rings) {
  const paths = rings.map(pathsOf);
  if (paths.some((ofRing) => ofRing.length === 0)) return null;
  // From south to north the paths' ends come in pairs, and the boundary runs from each to its partner.
  const ends = paths.flat()
    .flatMap((path, number) => [{ number, path }, { number, path: path.slice().reverse() }])
    .sort((a, b) => a.path[0][1] - b.path[0][1]);
  const placesOf = paths.flat().map(() => []);
  ends.forEach(({ number }, place) => placesOf[number].push(place));

  const walked = [];
  let place = 0;
  do {
    const { number, path } = ends[place];
    const [one, other] = placesOf[number];
    const exit = one === place ? other : one;
    place = exit % 2 === 0 ? exit + 1 : exit - 1;
    walked.push(ends[place].path[0][1] === path.at(-1)[1] ? path.slice(0, -1) : path);
  } while (place !== 0);
  if (walked.length < placesOf.length) return null;
  const ring = walked.flat();
  const uncut = ring.filter((corner, index) => !isCutMark(corner, index, ring));
  // Where some marks have to stay, taking out the others could make a narrow part cross itself.
  return uncut.some(isOn180) ? ring : uncut;
}
