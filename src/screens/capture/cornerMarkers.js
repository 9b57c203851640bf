import { middleOf, MIN_CORNERS } from '../../plots/walk/cornerEdits';

// Where a tap on the map places a corner, a marker takes only a tap that lands on it.
const ON_MARKER_PX = 10;

export const readMarkerId = (id) => {
  const [part, index] = id.split('-');
  return { isSide: part === 'side', index: Number(index) };
};

/** Undefined is a fingertip. While corners are being tapped, only the first one takes a tap. */
const reachOf = (index, count, { selected, isTapping, recording }) => {
  if (recording || index === selected) return 0;
  if (selected !== null) return ON_MARKER_PX;
  if (!isTapping) return undefined;
  return index === 0 && count >= MIN_CORNERS ? ON_MARKER_PX : 0;
};

/** A handle on each corner, and on a closed boundary at rest one on each side, to add a corner. */
export const cornerMarkers = (corners, closed, use) => [
  ...corners.map(({ point, lowAccuracy }, index) => {
    const resting = lowAccuracy ? 'weak' : 'corner';
    return {
      id: `corner-${index}`, kind: index === use.selected ? 'selected' : resting, point, reach: reachOf(index, corners.length, use),
    };
  }),
  ...(closed && use.selected === null ? corners : []).map(({ point }, index) => ({
    id: `side-${index}`, kind: 'between', point: middleOf(point, corners[(index + 1) % corners.length].point),
  })),
];

/** Each side that was not walked, with the next to be confirmed marked, and each other fault's place. */
export const findingMarkers = ({ findings, gaps, toMend: [next] }) => [
  ...gaps.map(({ ends }) => ({ kind: 'gap', side: ends })),
  ...(next ? [{ kind: 'alert', point: middleOf(...next.ends) }] : []),
  ...findings.filter(({ at, otherId }) => at && !otherId).map(({ at }) => ({ kind: 'alert', point: at })),
];
