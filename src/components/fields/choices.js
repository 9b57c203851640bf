import { placeOfSite } from '../../models/site';
import { COMMODITIES, COVERED_COMMODITIES } from '../../plots/commodities';
import { givenCommodity } from '../../plots/farm/fields';
import { UNITS } from '../../plots/units';

export const commodityOptions = (t, commodities = COMMODITIES) => (
  commodities.map((value) => ({ value, label: t(`commodities.${value}`) }))
);

export const coveredCommodityOptions = (t) => commodityOptions(t, COVERED_COMMODITIES);

export const unitOptions = (t) => UNITS.map((value) => ({ value, label: t(`unitNames.${value}`) }));

const withNamesakesMarked = (options, markOf) => {
  const counts = new Map();
  options.forEach(({ label }) => counts.set(label.toLowerCase(), (counts.get(label.toLowerCase()) ?? 0) + 1));
  return options.map((option, at) => {
    const mark = counts.get(option.label.toLowerCase()) > 1 && markOf(at);
    return mark ? { ...option, label: `${option.label} · ${mark}` } : option;
  });
};

/** Sites of one name are told apart by their place, else by their farms, else by a number. */
export const siteOptions = (summaries, t) => [
  (at) => placeOfSite(summaries[at].site),
  (at) => t('farms.count', { count: summaries[at].farmCount }),
  (at) => at + 1,
].reduce(withNamesakesMarked, summaries.map(({ site }) => ({ value: site.id, label: site.name })));

export const fieldName = (t, field) => (field.isOwn ? field.column : t(`fields.${field.name}`));

/** A farm's commodity as people read it: the farmer's own word for "other". */
export const commodityName = (t, farm) => (
  givenCommodity(farm) ? farm.commodityOther || t(`commodities.${farm.commodity}`) : t('common.noCommodity')
);
