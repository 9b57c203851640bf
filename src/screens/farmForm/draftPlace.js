// Where a draft puts its farm: at its boundary, else at its point, else where the stored farm is.
import { hasFinding } from '../../plots/checks/catalogue';
import { readTypedPoint } from '../../plots/formats/values/typed';
import { isEdited, pointsOf } from '../../plots/walk/sketch';

export const NOTHING_TYPED = { latitude: '', longitude: '' };

export const typedFrom = ([lon, lat]) => ({ latitude: lat.toFixed(6), longitude: lon.toFixed(6) });

/** A boundary that was left without Save may be half a walk, so the farm cannot be saved with it. */
export const isUnfinished = ({ sketch }) => isEdited(sketch) && !sketch.acceptedAt;

const boundaryPlace = ({ corners, acceptedAt }, farm) => {
  const measured = corners.filter(({ accuracyM }) => accuracyM);
  const storedCorners = new Set(farm?.polygon?.map(String));
  // While a corner of the stored boundary remains, so does what is known about its accuracy.
  const kept = corners.some(({ point }) => storedCorners.has(String(point))) ? farm : null;
  return {
    point: null,
    polygon: pointsOf(corners),
    accuracyM: Math.max(kept?.accuracyM ?? 0, ...measured.map(({ accuracyM }) => accuracyM)) || null,
    lowAccuracy: corners.some(({ lowAccuracy }) => lowAccuracy)
      || (kept !== null && hasFinding(kept, 'low-accuracy')),
    source: measured.length > 0 ? 'captured' : kept?.source ?? 'manual',
    capturedAt: kept && measured.length === 0 ? kept.capturedAt : acceptedAt,
  };
};

const storedPoint = (farm) => (farm && !farm.polygon ? [farm.longitude, farm.latitude] : null);

const typedPlace = ({ latitude, longitude }, farm) => {
  const { point, finding } = readTypedPoint(latitude, longitude);
  if (finding) return { finding };
  if (String(point) === String(storedPoint(farm))) return { place: {} };
  return {
    place: {
      point, polygon: null, accuracyM: null, lowAccuracy: false, source: 'manual', capturedAt: new Date().toISOString(),
    },
  };
};

/** `{ place }`, the inputs of checkPlot that the draft changes, or the `{ finding }` of a typing mistake. */
export const placeOfDraft = ({
  sketch, using, fix, typed,
}, farm) => {
  if (isEdited(sketch)) return { place: boundaryPlace(sketch, farm) };
  if (using === 'typed') return typedPlace(typed, farm);
  if (using !== 'fix') return { place: {} };
  return {
    place: {
      lowAccuracy: false, ...fix, polygon: null, source: 'captured',
    },
  };
};

/** The farm's point, leaving aside any boundary being drawn; null if it has none. */
export const pointOfDraft = (draft, farm) => {
  const { place } = placeOfDraft({ ...draft, sketch: null }, farm);
  return place ? place.point ?? storedPoint(farm) : null;
};

export const hasBoundary = ({ sketch, using }, farm) => isEdited(sketch) || Boolean(!using && farm?.polygon);
