import { useCallback, useState } from 'react';
import ChipGroup from '../../components/controls/ChipGroup';
import useText from '../../i18n/useText';
import { findDoubles, lostFields } from '../../plots/mend/doubles';
import { mergeOf } from '../../plots/mend/mends';
import { eachInSteps, withinProgress } from '../../plots/steps';
import useOpenSite from '../../redux/useOpenSite';
import Review from './Review';

const idOf = ({ keep, drop }) => `${keep.id} ${drop.id}`;

/** Those that would lose a value come first, marked `differs`. */
function* doublesAmong(farms, farmIds) {
  const wanted = new Set(farmIds);
  const isWanted = (farm, other) => !farmIds || wanted.has(farm.id) || wanted.has(other.id);
  const doubles = yield* withinProgress(findDoubles(farms, isWanted), 0, 0.7);
  const [differing, alike] = [[], []];
  yield* eachInSteps(doubles, (double) => {
    if (lostFields(double.keep, double.drop).length > 0) differing.push({ ...double, differs: true });
    else alike.push(double);
  }, 0.7, 1);
  return differing.concat(alike);
}

/** The doubles of a site, or those of its `farmIds`. */
const DoublesScreen = ({ route: { params: { siteId, farmIds } } }) => {
  const { t } = useText();
  const openSite = useOpenSite(siteId);
  const [prefersNewer, setPrefersNewer] = useState(false);
  const find = useCallback((farms) => doublesAmong(farms, farmIds), [farmIds]);
  const mendOf = useCallback((double) => mergeOf(double, prefersNewer), [prefersNewer]);
  const optionsFor = (doubles) => doubles[0].differs && (
    <ChipGroup
      label={t('mend.merge.differing', { count: doubles.filter(({ differs }) => differs).length })}
      options={[{ label: t('mend.merge.older'), value: false }, { label: t('mend.merge.newer'), value: true }]}
      value={prefersNewer}
      onChange={setPrefersNewer}
    />
  );
  return <Review openSite={openSite} action="merge" find={find} idOf={idOf} mendOf={mendOf} optionsFor={optionsFor} />;
};

export default DoublesScreen;
