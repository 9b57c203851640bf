import { useMemo } from 'react';
import useSteps from '../../components/hooks/useSteps';
import useText from '../../i18n/useText';
import { planExport } from '../../plots/formats/export/planExport';
import { ownHeadersOf } from '../../plots/formats/import/ownColumns';
import useRegister from './useRegister';

/**
 * Plans the export of some farms of a site, a whole site, or (without `siteId`) all sites. `choices` are
 * options of planExport, and must be memoised. `ownHeaders` are the own columns that could be chosen.
 */
const useExportPlan = (siteId, farmIds, choices) => {
  const { message } = useText();
  const { sites, farms: register, ...reading } = useRegister(siteId);
  const farms = useMemo(() => {
    const wanted = new Set(farmIds);
    return farmIds ? register?.filter(({ id }) => wanted.has(id)) : register;
  }, [register, farmIds]);
  const ownHeaders = useMemo(() => ownHeadersOf(farms ?? []), [farms]);
  const planning = useSteps(useMemo(() => farms?.length > 0 && (() => planExport({
    ...choices,
    ownHeaders: ownHeaders.filter((header) => choices.ownHeaders.includes(header)),
    farms,
    register,
    sites,
    name: siteId ? sites[0].name : 'all',
    describe: message,
  })), [choices, ownHeaders, farms, register, sites, siteId, message]));

  const error = reading.error ?? planning.error;
  const busy = !error && (!farms || planning.busy);
  return {
    plan: !busy && farms?.length > 0 ? planning.result : null,
    ownHeaders,
    busy,
    progress: farms ? planning.progress : reading.progress,
    error,
  };
};

export default useExportPlan;
