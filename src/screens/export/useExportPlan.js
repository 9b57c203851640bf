import { useMemo } from 'react';
import useSteps from '../../components/hooks/useSteps';
import useText from '../../i18n/useText';
import { surveyRegister } from '../../plots/checks/survey';
import { planExport } from '../../plots/formats/export/planExport';
import { ownHeadersOf } from '../../plots/formats/import/ownColumns';
import { eachInSteps, withinProgress } from '../../plots/steps';
import useRegister from './useRegister';

// Another format or choice needs no new comparisons.
const surveys = new WeakMap();

/** The plan, with all `ownHeaders` that its farms have. A chosen one that they lack is not written. */
function* planWithHeaders(job) {
  const headers = new Set();
  const gather = (farm) => ownHeadersOf([farm]).forEach((header) => headers.add(header));
  yield* eachInSteps(job.farms, gather, 0, 0);
  const ownHeaders = Array.from(headers);
  const chosen = ownHeaders.filter((header) => job.ownHeaders.includes(header));
  const survey = surveys.get(job.register) ?? (yield* withinProgress(surveyRegister(job.register), 0, 0.3));
  surveys.set(job.register, survey);
  const plan = yield* withinProgress(planExport({ ...job, survey, ownHeaders: chosen }), 0.3, 1);
  return { ...plan, ownHeaders };
}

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
  const planning = useSteps(useMemo(() => farms?.length > 0 && (() => planWithHeaders({
    ...choices, farms, register, sites, name: siteId ? sites[0].name : 'all', describe: message,
  })), [choices, farms, register, sites, siteId, message]));

  const error = reading.error ?? planning.error;
  const busy = !error && (!farms || planning.busy);
  return {
    plan: !busy && farms?.length > 0 ? planning.result : null,
    ownHeaders: planning.result?.ownHeaders ?? [],
    busy,
    progress: farms ? planning.progress : reading.progress,
    error,
  };
};

export default useExportPlan;
