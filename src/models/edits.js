// An edit is `{ before, after }`: two versions of one farm, with null before a new farm and after a deleted
// one.
import { withFieldsOf, withValues } from '../plots/checks/revise.js';
import { digestOfFarm } from '../plots/farm/digest.js';
import { changedFields, fieldNamed } from '../plots/farm/fields.js';

/** What an edit makes of the farm as it is stored now, which a backup or another tab may have changed. */
export const rebased = ({ before, after }, stored) => {
  if (!before || !stored || stored.updatedAt === before.updatedAt) return after;
  const farm = withFieldsOf(stored, after, changedFields(before, after));
  return { ...farm, origin: after.origin ?? farm.origin, importedFrom: after.importedFrom };
};

/** The least that takes a stored edit back, as plain JSON. */
export const undoStepOf = ({ before, after }) => {
  if (!after) return { id: before.id, deletedFarm: before };
  const step = { id: after.id, digest: digestOfFarm(after) };
  if (!before) return step;
  const values = changedFields(before, after).map((field) => [field.name, field.valueOf(before)]);
  return { ...step, values, origin: before.origin };
};

export const isEditedSince = (step, farm) => Boolean(farm) && digestOfFarm(farm) !== step.digest;

/**
 * The edit that takes a step back, or null where there is nothing left to do. `farm` is the live one, if
 * any.
 */
export const undoingEdit = ({ values, origin, deletedFarm }, farm) => {
  if (deletedFarm) return farm ? null : { before: null, after: deletedFarm };
  if (!farm) return null;
  if (!values) return { before: farm, after: null };
  const after = withValues(farm, values.map(([name, value]) => [fieldNamed(name), value]));
  return { before: farm, after: { ...after, origin } };
};
