// An export's `export_key` cell tells a later import what the farm held on that day, with no need of a clock.
// It lists versions, `{ id, site, digests }`: the farm's own, then those of the farms that it was copied
// from.
import { digest, groundText } from '../farm/digest.js';
import { FIELDS, fieldNamed, givenCommodity } from '../farm/fields.js';
import { remembering } from '../words.js';

const PREFIX = 'ft1';
const DIGEST_LENGTH = 4;
const SITE_MARK_LENGTH = 8;
const DAY_LENGTH = 10;
const COMPUTED = '~';
const WELL_FORMED = /^ft1(:[\w-]+:[\w-]*:[\w.~]*){1,3}$/;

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
  // A spreadsheet cuts the time short.
  capturedAt: (farm) => repeatedDigest(farm.capturedAt?.slice(0, DAY_LENGTH)),
};

// A spreadsheet saves "+0244" as 244, which is no edit.
const textDigest = (text) => shortDigest(text && text[0] <= '0' ? text.replace(/^[+0]+(?=\d+$)/, '') : text);

const valueDigest = (value) => (typeof value === 'string' ? textDigest(value) : shortDigest(value && JSON.stringify(value)));

/** A field's digest in a farm. It equals that in a version while the field has not changed. */
export const digestInFarm = (field, farm, siteCountry) => (
  DIGEST_OF[field.name]?.(farm, siteCountry) ?? valueDigest(field.valueOf(farm))
);

// A version has a digest for each of FIELDS, where a new one goes last so that older keys still fit. Each own
// column that was exported follows, after the digest of its header.
export function digestInVersion(field, version) {
  const digests = version.digests.split('.');
  if (!field.isOwn) return digests[FIELDS.indexOf(field)] ?? '';
  const header = repeatedDigest(field.column);
  return digests.slice(FIELDS.length).find((own) => own.startsWith(header))?.slice(header.length) ?? '';
}

export const versionOf = (farm, siteCountry, ownFields = []) => ({
  id: farm.id,
  site: siteMark(farm.siteId),
  digests: FIELDS.map((field) => digestInFarm(field, farm, siteCountry))
    .concat(ownFields.map((field) => repeatedDigest(field.column) + digestInFarm(field, farm))).join('.'),
});

const SIZE = fieldNamed('size');

/** Whether a row's size is still the area that the export filled in, which nobody has declared. */
export const isComputedSize = (plot, version) => (
  digestInVersion(SIZE, version) === COMPUTED + sizeDigest(plot)
);

export function writeExportKey(farm, siteCountry, ownFields) {
  const versions = [versionOf(farm, siteCountry, ownFields), ...farm.origin ?? []];
  return [PREFIX, ...versions.map(({ id, site, digests }) => `${id}:${site}:${digests}`)].join(':');
}

/** The versions in a row's key, or none. */
export function readExportKey(text) {
  if (!WELL_FORMED.test(text)) return [];
  const parts = text.split(':').slice(1);
  return Array.from({ length: parts.length / 3 }, (_, index) => (
    { id: parts[3 * index], site: parts[3 * index + 1], digests: parts[3 * index + 2] }
  ));
}
