import { digest, groundText } from '../plots/farm/digest';
import { FIELDS, fieldNamed } from '../plots/farm/fields';
import { isEdited } from '../plots/walk/sketch';

/**
 * @typedef {object} Draft Only what the user has changed, under the id that the farm has or will get.
 * @property {string} id of the farm
 * @property {string} siteId where the farm lies
 * @property {?string} storedName the stored farm's name; null for a new farm
 * @property {boolean} [isOrphan] that farm has been deleted
 * @property {object} [preset] what the form of a new farm starts with
 * @property {object} fields the form's values, by input
 * @property {?('fix'|'typed')} using which of the next two gives the point
 * @property {?object} fix as captured
 * @property {?{latitude: string, longitude: string}} typed as text
 * @property {?object} sketch a boundary, see plots/walk/sketch.js
 * @property {{[field: string]: string}} seen a digest of each stored field when the draft first changed it
 */

export const NO_PLACE = {
  fix: null, typed: null, using: null, sketch: null,
};

export const GEOMETRY = fieldNamed('geometry');

export const blankDraft = (id, start) => ({
  id, fields: {}, seen: {}, ...NO_PLACE, ...start,
});

/** The farm's field that an input of the form belongs to. */
export const fieldOfInput = (input) => FIELDS.find(({ keys }) => keys.includes(input)) ?? fieldNamed(input);

export const draftedFields = ({
  fields, fix, typed, sketch,
}) => [
  ...new Set(Object.keys(fields).map(fieldOfInput)),
  ...(fix || typed || isEdited(sketch) ? [GEOMETRY] : []),
];

export const hasChanges = (draft) => draftedFields(draft).length > 0;

/** What would take another visit to the plot. */
export const hasMeasurements = ({ using, sketch }) => using === 'fix' || isEdited(sketch);

const digestOf = (field, farm) => (
  digest(field === GEOMETRY ? groundText(farm) : JSON.stringify(field.valueOf(farm)))
);

export const seenOf = (draft, farm) => Object.fromEntries(draftedFields(draft).map((field) => (
  [field.name, draft.seen[field.name] ?? (farm && digestOf(field, farm))]
)));

/** The fields of a draft that have changed in the stored farm since the draft changed them. */
export const outdatedFields = (draft, farm) => draftedFields(draft).filter((field) => (
  farm && draft.seen[field.name] && draft.seen[field.name] !== digestOf(field, farm)
));

/** The change to a draft that makes it count as newer than the farm in these fields. */
export const renewing = ({ seen }, renewed) => ({
  seen: Object.fromEntries(Object.entries(seen).filter(([name]) => !renewed.includes(fieldNamed(name)))),
});

/** The change to a draft that leaves these fields to the stored farm. */
export const dropping = (draft, dropped) => ({
  ...renewing(draft, dropped),
  ...(dropped.includes(GEOMETRY) && NO_PLACE),
  fields: Object.fromEntries(Object.entries(draft.fields)
    .filter(([input]) => !dropped.includes(fieldOfInput(input)))),
});
