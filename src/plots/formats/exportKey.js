// An export's `export_key` cell tells a later import what the farm held on that day, with no need of a clock.
// It lists versions, `{ id, site, digests }`: the farm's own, then those of the farms that it was copied
// from.
import { digest, groundText } from '../farm/digest.js';
import { FIELDS, givenCommodity } from '../farm/fields.js';
import { remembering } from '../words.js';

const PREFIX = 'ft1';
const DIGEST_LENGTH = 4;
const SITE_MARK_LENGTH = 8;
const COMPUTED = '~';
const WELL_FORMED = /^ft1(:[\w-]*:[\w-]*:[\w.~]*){1,3}$/;

export const siteMark = (siteId) => siteId?.slice(0, SITE_MARK_LENGTH) ?? '';

const shortDigest = (text) => (text ? digest(text, DIGEST_LENGTH) : '');

const sizeDigest = ({ declaredSize, sizeUnit }) => shortDigest(declaredSize && `${declaredSize} ${sizeUnit}`);

// A register has few different values of these.
const repeatedDigest = remembering(shortDigest);

const DIGEST_OF = {
  village: (farm) => repeatedDigest(farm.village),
  district: (farm) => repeatedDigest(farm.district),
  commodity: (farm) => repeatedDigest(givenCommodity(farm) && `${farm.commodity} ${farm.commodityOther ?? ''}`),
  country: (farm, siteCountry) => repeatedDigest(farm.unreadCountry?.text ?? farm.country ?? siteCountry),
  size: (farm) => (farm.sizeIsComputed ? COMPUTED : '') + (shortDigest(farm.unreadSize?.text) || sizeDigest(farm)),
  geometry: (farm) => shortDigest(groundText(farm)),
};

const valueDigest = (value) => shortDigest(typeof value === 'object' ? value && JSON.stringify(value) : value);

// The own columns share the first digest. A new field goes last in FIELDS, so that older keys still fit.
const DIGESTERS = [
  ({ ownColumns }) => valueDigest(ownColumns && Object.entries(ownColumns).sort()),
  ...FIELDS.map((field) => DIGEST_OF[field.name] ?? ((farm) => valueDigest(field.valueOf(farm)))),
];

const placeOf = (field) => FIELDS.indexOf(field) + 1;

/** A field's digest in a farm, and in a version. They are equal while the field has not changed. */
export const digestInFarm = (field, farm, siteCountry) => DIGESTERS[placeOf(field)](farm, siteCountry);
export const digestInVersion = (field, version) => version.digests.split('.')[placeOf(field)] ?? '';

export const versionOf = (farm, siteCountry) => ({
  id: farm.id,
  site: siteMark(farm.siteId),
  digests: DIGESTERS.map((digester) => digester(farm, siteCountry)).join('.'),
});

const SIZE = FIELDS.find(({ name }) => name === 'size');

/** Whether a row's size is still the area that the export filled in, which nobody has declared. */
export const isComputedSize = (plot, version) => (
  digestInVersion(SIZE, version) === COMPUTED + sizeDigest(plot)
);

export function writeExportKey(farm, siteCountry) {
  // The row's `id` cell has the farm's own id.
  const versions = [{ ...versionOf(farm, siteCountry), id: '' }, ...farm.origin ?? []];
  return [PREFIX, ...versions.map(({ id, site, digests }) => `${id}:${site}:${digests}`)].join(':');
}

/** The versions in a row's key, or none where it has no key, or no `id` since it was made a new farm. */
export function readExportKey(text, id) {
  if (!id || !WELL_FORMED.test(text)) return [];
  const parts = text.split(':').slice(1);
  return Array.from({ length: parts.length / 3 }, (_, index) => (
    { id: parts[3 * index] || id, site: parts[3 * index + 1], digests: parts[3 * index + 2] }
  ));
}
