// Where a draft puts its farm: at its boundary, else at its point, else where the stored farm is.
import { isMapped, sameValue } from '../../plots/farm/fields';
import { readTypedPoint } from '../../plots/formats/values/typed';
import { positionOf } from '../../plots/geometry/coordinates';
import { accuracyOf } from '../../plots/walk/accuracy';
import { isEdited, pointsOf } from '../../plots/walk/sketch';
import { gapsOf } from '../../plots/walk/unwalked';
import { NO_PLACE } from '../../redux/draftChanges';

export const NOTHING_TYPED = { latitude: '', longitude: '' };

const typedFrom = (point) => (
  point ? { latitude: point[1].toFixed(6), longitude: point[0].toFixed(6) } : NOTHING_TYPED
);

/** A boundary that was left without Save may be half a walk, so the farm cannot be saved with it. */
export const isUnfinished = ({ sketch }) => isEdited(sketch) && !sketch.acceptedAt;

const boundaryPlace = ({ corners, acceptedAt }, farm) => {
  const isMeasured = corners.some(({ accuracyM }) => accuracyM);
  const storedCorners = new Set(farm?.polygon?.map(String));
  const kept = corners.some(({ point }) => storedCorners.has(String(point))) ? farm : null;
  return {
    point: null,
    polygon: pointsOf(corners),
    ...accuracyOf(corners, farm),
    unwalkedSides: gapsOf(corners).map(({ ends }) => ends),
    source: isMeasured ? 'captured' : kept?.source ?? 'manual',
    capturedAt: kept && !isMeasured ? kept.capturedAt ?? null : acceptedAt,
  };
};

const storedPoint = (farm) => (farm && isMapped(farm) && !farm.polygon ? positionOf(farm) : null);

const typedPlace = ({ latitude, longitude }, farm) => {
  const { point, finding } = readTypedPoint(latitude, longitude);
  if (finding) return { finding };
  if (String(point) === String(storedPoint(farm))) return { place: {} };
  return { place: { point, source: 'manual', capturedAt: new Date().toISOString() } };
};

/** `{ place }`, the inputs of checkPlot that the draft changes, or the `{ finding }` of a typing mistake. */
export const placeOfDraft = ({
  sketch, using, fix, typed,
}, farm) => {
  if (isEdited(sketch)) return { place: boundaryPlace(sketch, farm) };
  if (using === 'typed') return typedPlace(typed, farm);
  return { place: using === 'fix' ? { ...fix, source: 'captured' } : {} };
};

/** The farm's point, leaving aside any boundary being drawn; null if it has none. */
export const pointOfDraft = (draft, farm) => {
  const { place } = placeOfDraft({ ...draft, sketch: null }, farm);
  return place ? place.point ?? storedPoint(farm) : null;
};

/** Where the plot is taken to lie so far, or null. */
export const knownPlaceOf = (draft, farm) => (
  pointOfDraft(draft, farm) ?? (farm && isMapped(farm) ? positionOf(farm) : null)
);

export const hasBoundary = ({ sketch, using }, farm) => isEdited(sketch) || Boolean(!using && farm?.polygon);

/** What the coordinate fields show, on the form and on Capture point alike. */
export const typedOf = (draft, farm) => {
  const point = draft.using === 'typed' ? null : pointOfDraft(draft, farm);
  return point ? typedFrom(point) : draft.typed ?? NOTHING_TYPED;
};

/** The change to a draft from typing in them. Text that is back as it was restores the point it showed. */
export const typing = ({ fix }, farm, typed) => {
  if (!sameValue(typed, typedFrom(fix?.point ?? storedPoint(farm)))) return { typed, using: 'typed', sketch: null };
  return fix ? { ...NO_PLACE, fix, using: 'fix' } : NO_PLACE;
};
