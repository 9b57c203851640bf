import { reviseFarm, swapAxes } from '../../plots/checks/revise';
import { computedSizeIn } from '../../plots/units';

const MENDS_BY_CODE = {
  'polygon-required': ['mapBoundary', 'editFarm'],
  'size-mismatch': ['useComputedSize', 'editFarm'],
  'tiny-plot': ['editBoundary'],
  'self-intersection': ['editBoundary'],
  spike: ['editBoundary'],
  overlap: ['openOther', 'editBoundary'],
  'same-place': ['openOther', 'editFarm'],
};

/** The names of the actions that can mend a finding, the likeliest first. */
export const mendsFor = ({ code, swapMends }) => [
  ...(swapMends ? ['swapAxes'] : []),
  ...(MENDS_BY_CODE[code] ?? ['editFarm']),
];

/** The mends that need no form; each gives what `reviseFarm` gives. */
export const REVISIONS = {
  swapAxes,
  useComputedSize: (farm) => reviseFarm(farm, { declaredSize: computedSizeIn(farm, farm.sizeUnit) }),
};
