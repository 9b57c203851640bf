import { useCallback, useMemo } from 'react';
import { findRepairable, safeRepairOf, takenPlotIds } from '../../plots/mend/mends';
import useOpenSite from '../../redux/useOpenSite';
import Review from './Review';

const idOf = (farm) => farm.id;

/** The safe repairs of a site, or of its `farmIds`. */
const RepairsScreen = ({ route: { params: { siteId, farmIds } } }) => {
  const openSite = useOpenSite(siteId);
  const { contents } = openSite;
  const find = useCallback((farms) => {
    const wanted = new Set(farmIds);
    return findRepairable(farmIds ? farms.filter(({ id }) => wanted.has(id)) : farms);
  }, [farmIds]);
  const isTaken = useMemo(() => takenPlotIds(contents?.survey), [contents]);
  const mendOf = useCallback((farm) => safeRepairOf(farm, isTaken), [isTaken]);
  return <Review openSite={openSite} action="repair" find={find} idOf={idOf} mendOf={mendOf} />;
};

export default RepairsScreen;
