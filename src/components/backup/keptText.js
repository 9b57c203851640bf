import { KINDS } from '../../models/kinds';
import { isTextRef } from '../../models/lot';
import { isMapped } from '../../plots/farm/fields';
import { commodityName } from '../fields/choices';

const SHOWN_LENGTH = 200;

const placeText = (farm, { t, area, degrees }) => {
  if (farm.polygon) {
    const corners = t('kept.boundary', { count: farm.polygon.length - 1 });
    return farm.computedAreaHa ? `${corners}, ${area(farm.computedAreaHa)}` : corners;
  }
  return isMapped(farm) ? `${degrees(farm.latitude)} · ${degrees(farm.longitude)}` : farm.unreadShape?.text;
};

const FARM_TEXTS = {
  geometry: placeText,
  commodity: (farm, { t }) => commodityName(t, farm),
  size: (farm, { size }) => farm.unreadSize?.text ?? size(farm.declaredSize, farm.sizeUnit),
  country: (farm, { countryName }) => farm.unreadCountry?.text ?? countryName(farm.country),
  capturedAt: (farm, { dateTime }) => dateTime(farm.capturedAt),
  accepted: (farm, { t }) => farm.accepted
    .map(({ code }) => t(`findingTitles.${code}`, { defaultValue: code })).join(', '),
  siteId: (farm, { t, siteName }) => siteName(farm.siteId) ?? t('kept.otherSite'),
};

const plainText = (value, { t }) => {
  if (typeof value !== 'object') return String(value);
  if (isTextRef(value)) return t('kept.text', { count: value.length });
  return Object.values(value).filter((part) => typeof part !== 'object').join(' – ');
};

/** A field's value in a record, in words. `words` adds `countryName` and `siteName` to `useText()`. */
export const valueText = (kind, record, name, words) => {
  const value = KINDS[kind].fieldNamed(name).valueOf(record);
  if (value === null) return words.t('kept.empty');
  const text = String((kind === 'farms' && FARM_TEXTS[name]?.(record, words)) || plainText(value, words));
  return text.length > SHOWN_LENGTH ? `${text.slice(0, SHOWN_LENGTH)}…` : text;
};

const LOT_LABELS = new Map([
  ['commodity', 'fields.commodity'], ['country', 'fields.country'], ['text:members', 'kept.members'],
]);

export const fieldLabel = (kind, name, t) => {
  if (kind === 'sites') return t(`siteForm.fields.${name}`);
  const field = KINDS[kind].fieldNamed(name);
  if (field.isOwn) return field.column;
  if (kind === 'farms') return t(name === 'siteId' ? 'kept.site' : `fields.${name}`);
  return t(LOT_LABELS.get(name) ?? `lots.fields.${name}`, { defaultValue: t('kept.lotDetail') });
};
