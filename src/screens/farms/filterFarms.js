import { eachInSteps } from '../../plots/steps';
import { fold, wordsOf } from '../../plots/words';

export const NO_FILTERS = { commodity: null, geometryType: null, validation: null };

const searchTexts = new WeakMap();

const searchTextOf = (farm) => {
  if (!searchTexts.has(farm)) {
    const fields = [farm.farmerName, farm.memberId, farm.village, farm.district, farm.commodityOther];
    searchTexts.set(farm, fold(fields.join(' ')));
  }
  return searchTexts.get(farm);
};

/** Steps to the farms that pass, newest first; those of one import keep the file's order. */
export function* filterFarms(survey, query, { commodity, geometryType, validation }) {
  const words = wordsOf(query);
  const passes = (farm) => (!commodity || farm.commodity === commodity)
    && (!geometryType || farm.geometryType === geometryType)
    && (!validation || survey.validationOf(farm.id) === validation)
    && words.every((word) => searchTextOf(farm).includes(word));

  const byCreation = new Map();
  yield* eachInSteps(survey.farms(), (farm) => {
    if (!passes(farm)) return;
    if (!byCreation.has(farm.createdAt)) byCreation.set(farm.createdAt, []);
    byCreation.get(farm.createdAt).push(farm);
  });
  return [...byCreation.keys()].sort().reverse().flatMap((createdAt) => byCreation.get(createdAt));
}
