import { useMemo } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import useSteps from '../../components/hooks/useSteps';
import { planExport } from '../../plots/formats/export/planExport';
import { selectSummaries } from '../../redux/sitesSlice';
import useScopeFarms from './useScopeFarms';

/** Plans the export of some farms of a site, a whole site, or (without `siteId`) all sites. */
const useExportPlan = ({
  siteId, farmIds, format, country,
}) => {
  const summaries = useSelector(
    (state) => selectSummaries(state).filter(({ site }) => !siteId || site.id === siteId),
    shallowEqual,
  );
  const sites = useMemo(() => summaries.map(({ site }) => site), [summaries]);
  const { farms, ...reading } = useScopeFarms(sites, farmIds);
  const planning = useSteps(useMemo(() => farms?.length > 0 && (() => planExport({
    format, farms, sites, name: siteId ? sites[0].name : 'all', country, date: new Date(),
  })), [format, farms, sites, siteId, country]));

  const error = reading.error ?? planning.error;
  const busy = !error && (farms === null || planning.busy);
  return {
    plan: !busy && farms?.length > 0 ? planning.result : null,
    busy,
    progress: farms ? planning.progress : reading.progress,
    error,
  };
};

export default useExportPlan;
