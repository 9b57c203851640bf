import { sameRing } from '../geometry/coordinates.js';

/**
 * @typedef {object} Finding Something that a check says about a plot or a row.
 * @property {string} code listed in checks/catalogue.js, which gives its level
 * @property {string} [variant] picks one of the code's sentences
 * @property {object} [params] the values in that sentence
 * @property {number[]} [at] the [lon, lat] that it points to
 * @property {string} [mend] the name in AXIS_MENDS of what would put it right
 * @property {string} [otherId] the farm that it was compared with
 */

/**
 * @typedef {object} Unread What a file said where it could not be used, kept so that it can be mended.
 * @property {string} text as written; a shape is a GeoJSON geometry wherever it can be one
 * @property {Finding} finding why not
 */

/**
 * @typedef {object} Farm One plot, as `checkPlot` makes it. Storing it adds what models/record.js describes.
 * @property {?string} plotId the user's own code, unique in a site
 * @property {string} farmerName of the farmer or the farm
 * @property {?string} memberId shared by all of a member's plots
 * @property {?string} village free text
 * @property {?string} district free text
 * @property {?string} country ISO alpha-2; null takes the site's
 * @property {Unread} [unreadCountry] a country that was named but is not known
 * @property {string} commodity one of COMMODITIES
 * @property {?string} commodityOther the user's word, beside 'other'
 * @property {true} [commodityMissing] nobody gave one, and it is stored as 'other'
 * @property {?number} declaredSize null while the plot has neither size nor sound boundary
 * @property {string} sizeUnit one of UNITS
 * @property {true} [sizeIsComputed] nobody declared a size, so `declaredSize` follows the boundary
 * @property {Unread} [unreadSize] a size that could not be read
 * @property {?('point'|'polygon')} geometryType null, like the position, while it is still to be mapped
 * @property {?number} latitude of the point or the centroid; of a crossed ring, its first corner
 * @property {?number} longitude likewise
 * @property {?Array<number[]>} polygon closed ring of [lon, lat]
 * @property {?number} computedAreaHa null for a point or a crossed ring
 * @property {Unread} [unreadShape] a position or boundary that could not be used
 * @property {?number} accuracyM the worst fix
 * @property {true} [lowAccuracy] it was taken past the accuracy gate
 * @property {{corners: object[], othersM: ?number}} [weakCorners] those corners, and the worst fix of the
 *   rest
 * @property {Array<Array<number[]>>} [unwalkedSides] each [from, to] that a recording missed, and nobody
 *   confirmed
 * @property {string} [repaired] the kind of repair that gave the geometry
 * @property {'captured'|'manual'|'imported'} source how the geometry came
 * @property {?string} capturedAt ISO time, null when unknown
 * @property {string} [heldBack] why it is kept out of EU files
 * @property {Array<{code: string, note: string, basis: string}>} [accepted] see checks/accepted.js
 * @property {{[header: string]: string}} [ownColumns] the user's own columns, without the empty cells
 * @property {object[]} [origin] the exported farms that it was copied from, see formats/exportKey.js
 * @property {string} [importedAt] the `updatedAt` that the last import gave it
 * @property {string} [importedFrom] the `id` of that import's row, if it had one
 * @property {Finding[]} findings its own open findings. Like the next two, a cache of what `rules` found
 * @property {'ok'|'warning'|'error'} validation the worst of them
 * @property {string[]} validationNotes their English
 * @property {number} rules the RULES_VERSION that last checked it
 */

/**
 * @typedef {object} Field A part of a farm that changes as one.
 * @property {string} name its name in change times and in the locale files
 * @property {?string} column its header in files
 * @property {boolean} [isText] free text, kept under `name`, and searched
 * @property {string[]} keys the keys of a farm that hold it
 * @property {(farm: Farm) => ?(string|object)} valueOf what was given, as plain JSON; null for nothing
 * @property {(value: ?(string|object), plot: object) => object} inputsOf the inputs of `checkPlot` that set
 *   it
 */

const single = (name, column) => ({
  name, column, keys: [name], valueOf: (farm) => farm[name] ?? null, inputsOf: (value) => ({ [name]: value }),
});

const text = (name, column) => ({ ...single(name, column), isText: true });

/** A field whose value is an object of checkPlot's inputs, all of which `blank` names. */
const compound = (name, column, blank, derivedKeys, valueOf) => ({
  name,
  column,
  keys: [...Object.keys(blank).filter((key) => key !== 'point'), ...derivedKeys],
  valueOf,
  inputsOf: (value) => ({ ...blank, ...value }),
});

export const isMapped = (farm) => typeof farm.latitude === 'number';

/** Null when none was given, though such a farm is stored as 'other'. */
export const givenCommodity = (farm) => (farm.commodityMissing ? null : farm.commodity);

export const givenSize = (farm) => (farm.sizeIsComputed ? null : farm.declaredSize ?? null);

const countryOf = ({ country, unreadCountry }) => {
  if (unreadCountry) return { unreadCountry };
  return country ? { country } : null;
};

const commodityOf = (farm) => (givenCommodity(farm)
  ? { commodity: farm.commodity, commodityOther: farm.commodityOther ?? null }
  : null);

function sizeOf(farm) {
  if (farm.unreadSize) return { unreadSize: farm.unreadSize };
  return givenSize(farm) === null ? null : { declaredSize: farm.declaredSize, sizeUnit: farm.sizeUnit };
}

/** How a geometry was captured is part of it: it stays true for as long as the geometry stays. */
export const NO_GEOMETRY = {
  point: null,
  polygon: null,
  unreadShape: null,
  accuracyM: null,
  lowAccuracy: null,
  weakCorners: null,
  unwalkedSides: null,
  repaired: null,
  source: null,
};

function geometryOf(farm) {
  if (!isMapped(farm) && !farm.polygon && !farm.unreadShape) return null;
  return {
    point: isMapped(farm) && !farm.polygon ? [farm.longitude, farm.latitude] : null,
    polygon: farm.polygon ?? null,
    unreadShape: farm.unreadShape ?? null,
    accuracyM: farm.accuracyM ?? null,
    lowAccuracy: farm.lowAccuracy ?? null,
    weakCorners: farm.weakCorners ?? null,
    unwalkedSides: farm.unwalkedSides ?? null,
    repaired: farm.repaired ?? null,
    source: farm.source ?? null,
  };
}

/**
 * Everything that people say about a farm. Checking, comparing, reading and writing files, merging and
 * searching all go by this table.
 * @type {Field[]}
 */
export const FIELDS = [
  text('plotId', 'plot_id'),
  text('farmerName', 'farmer_name'),
  text('memberId', 'member_id'),
  text('village', 'village'),
  text('district', 'district'),
  compound('country', 'country', { country: null, unreadCountry: null }, [], countryOf),
  compound('commodity', 'commodity', { commodity: null, commodityOther: null }, ['commodityMissing'], commodityOf),
  compound('size', 'size', { declaredSize: null, sizeUnit: null, unreadSize: null }, ['sizeIsComputed'], sizeOf),
  compound('geometry', 'polygon', NO_GEOMETRY, ['geometryType', 'latitude', 'longitude', 'computedAreaHa'], geometryOf),
  single('capturedAt', 'captured_at'),
  text('heldBack', 'held_back'),
  single('accepted', 'accepted_warnings'),
];

export const TEXT_FIELDS = FIELDS.filter((field) => field.isText);

const OWN_PREFIX = 'own:';

const ownFields = new Map();

/** Each of the user's own columns is a field too. */
export function ownField(header) {
  if (!ownFields.has(header)) {
    ownFields.set(header, {
      name: OWN_PREFIX + header,
      column: header,
      isOwn: true,
      keys: [],
      valueOf: ({ ownColumns }) => (Object.hasOwn(ownColumns ?? {}, header) ? ownColumns[header] : null),
      inputsOf: (value, plot) => ({ ownColumns: { ...plot.ownColumns, [header]: value } }),
    });
  }
  return ownFields.get(header);
}

const fieldsByName = new Map(FIELDS.map((field) => [field.name, field]));

export const fieldNamed = (name) => (
  name.startsWith(OWN_PREFIX) ? ownField(name.slice(OWN_PREFIX.length)) : fieldsByName.get(name)
);

/** FIELDS, and the own columns that either farm has. */
export function fieldsOf(farm, other) {
  if (!farm.ownColumns && !other?.ownColumns) return FIELDS;
  return FIELDS.concat(Object.keys({ ...farm.ownColumns, ...other?.ownColumns }).map(ownField));
}

export function sameValue(value, other) {
  if (value === other) return true;
  if (!value || !other || typeof value !== 'object' || typeof other !== 'object') return false;
  const keys = Object.keys(value);
  return keys.length === Object.keys(other).length && keys.every((key) => (
    key === 'polygon' ? sameRing(value[key], other[key]) : sameValue(value[key], other[key])
  ));
}

// Far quicker than making both values.
function sameKeys({ keys = [] }, farm, other) {
  for (let index = 0; index < keys.length; index += 1) {
    if (farm[keys[index]] !== other[keys[index]]) return false;
  }
  return keys.length > 0;
}

/** Those of `fields` in which two versions of a farm, or of another record, differ. */
export const changedFields = (farm, other, fields = fieldsOf(farm, other)) => fields.filter((field) => (
  !sameKeys(field, farm, other) && !sameValue(field.valueOf(farm), field.valueOf(other))
));

/** When a stored farm's field, or its 'siteId', last changed. */
export const changeTimeOf = (farm, name) => farm.changedAt?.[name] ?? farm.changedAt?.rest ?? farm.updatedAt;

/** Every text by which a person may look for a farm. */
export const searchedTexts = (farm) => [
  ...TEXT_FIELDS.map((field) => field.valueOf(farm)),
  farm.commodityOther,
  ...Object.values(farm.ownColumns ?? {}),
].filter(Boolean);
