import { middleOfSide } from '../../plots/walk/cornerEdits';

export const readMarkerId = (id) => {
  const [part, index] = id.split('-');
  return { isSide: part === 'side', index: Number(index) };
};

/** A handle on each corner, and on a closed boundary one in the middle of each side to add a corner. */
export const cornerMarkers = ({ corners, closed }, selected) => [
  ...corners.map(({ point }, index) => ({ id: `corner-${index}`, kind: index === selected ? 'selected' : 'corner', point })),
  ...(closed ? corners : []).map((_, index) => ({ id: `side-${index}`, kind: 'between', point: middleOfSide(corners, index) })),
];
