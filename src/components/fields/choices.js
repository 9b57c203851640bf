import { COMMODITIES } from '../../plots/commodities';
import { UNITS } from '../../plots/units';

export const commodityOptions = (t) => COMMODITIES.map((value) => ({ value, label: t(`commodities.${value}`) }));

export const unitOptions = (t) => UNITS.map((value) => ({ value, label: t(`unitNames.${value}`) }));

export const siteOptions = (summaries) => summaries.map(({ site }) => ({ value: site.id, label: site.name }));

/** A farm's commodity as people read it: the farmer's own word for "other". */
export const commodityName = (t, farm) => farm.commodityOther || t(`commodities.${farm.commodity}`);
