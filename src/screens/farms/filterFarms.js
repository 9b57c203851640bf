import { foldForSearch } from '../../services/search';

export const NO_FILTERS = { commodity: null, geometryType: null, validation: null };

const FARMS_PER_STEP = 200;
const searchTexts = new WeakMap();

const searchTextOf = (farm) => {
  if (!searchTexts.has(farm)) {
    const fields = [farm.farmerName, farm.memberId, farm.village, farm.district, farm.commodityOther];
    searchTexts.set(farm, foldForSearch(fields.join(' ')));
  }
  return searchTexts.get(farm);
};

/** Steps to the farms that pass, newest first; those of one import keep the file's order. */
export function* filterFarms(survey, query, { commodity, geometryType, validation }) {
  const words = foldForSearch(query).split(/\s+/).filter(Boolean);
  const passes = (farm) => (!commodity || farm.commodity === commodity)
    && (!geometryType || farm.geometryType === geometryType)
    && (!validation || survey.validationOf(farm.id) === validation)
    && words.every((word) => searchTextOf(farm).includes(word));

  const ids = survey.farms().map((farm) => farm.id);
  const byCreation = new Map();
  for (let index = 0; index < ids.length; index += 1) {
    const farm = survey.get(ids[index]);
    if (farm && passes(farm)) {
      if (!byCreation.has(farm.createdAt)) byCreation.set(farm.createdAt, []);
      byCreation.get(farm.createdAt).push(farm);
    }
    if (index % FARMS_PER_STEP === 0) yield index / ids.length;
  }
  return [...byCreation.keys()].sort().reverse().flatMap((createdAt) => byCreation.get(createdAt));
}
