import { canAccept } from '../../plots/checks/accepted';
import { hasSafeRepair } from '../../plots/mend/mends';

const UNUSABLE_SHAPE = ['mapBoundary', 'editFarm'];
const UNMAPPED = ['mapBoundary', 'capturePoint'];

const MENDS_BY_CODE = {
  'position-missing': UNMAPPED,
  'position-unreadable': UNMAPPED,
  'null-island': UNMAPPED,
  'too-few-vertices': UNUSABLE_SHAPE,
  'too-many-vertices': UNUSABLE_SHAPE,
  'zero-area': UNUSABLE_SHAPE,
  'multi-part': UNUSABLE_SHAPE,
  'has-hole': UNUSABLE_SHAPE,
  'geometry-type': UNUSABLE_SHAPE,
  'polygon-required': ['mapBoundary', 'editFarm'],
  'size-mismatch': ['useComputedSize', 'editFarm'],
  'tiny-plot': ['editBoundary'],
  'side-not-walked': ['editBoundary'],
  'not-cut-at-180': ['editBoundary'],
  'self-intersection': ['repair', 'editBoundary'],
  spike: ['removeSpike', 'editBoundary'],
  overlap: ['giveStrip', 'openOther', 'editBoundary'],
  'same-place': ['openOther', 'editFarm'],
  'held-back': ['release'],
  repaired: [],
};

function ownMends(farm, { code, otherId }) {
  if (code === 'not-compared') return otherId ? ['openOther', 'editBoundary'] : [];
  if (code === 'low-accuracy') return [farm.polygon ? 'editBoundary' : 'capturePoint'];
  const mends = MENDS_BY_CODE[code] ?? ['editFarm'];
  return code === farm.unreadShape?.finding.code && hasSafeRepair(farm) ? ['repair', ...mends] : mends;
}

/** The names of the actions that can mend a finding, the likeliest first. */
export const mendsFor = (farm, finding) => [
  ...(finding.mend ? ['axes'] : []),
  ...ownMends(farm, finding),
  ...(canAccept(finding) ? ['accept'] : []),
];
