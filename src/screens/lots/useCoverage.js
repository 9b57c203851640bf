import { useMemo } from 'react';
import useSteps from '../../components/hooks/useSteps';
import { siteFacts } from '../../plots/formats/export/planExport';
import { indexCodes } from '../../plots/lots/codeIndex';
import {
  coverLot, siteIdsOf, surveySites, warnedFarms,
} from '../../plots/lots/coverage';
import { changesSince } from '../../plots/lots/sentPlots';
import useRegister from '../export/useRegister';
import { useItems } from './useLots';

const NONE = [];

/**
 * `useSteps` for one stage of several: `value` is null until it is up to date, while `last` stays on show.
 */
export const useStage = (makeSteps) => {
  const {
    result, busy, progress, error,
  } = useSteps(makeSteps || null);
  const isDone = Boolean(makeSteps) && !busy;
  return {
    last: result, value: isDone ? result : null, progress, error: isDone ? error : null,
  };
};

/** The farms of all sites, and a stage that finds them by their codes. */
export const useCodeIndex = () => {
  const { sites, farms, ...reading } = useRegister();
  const indexing = useStage(useMemo(() => (
    farms && (() => indexCodes(farms, siteFacts(sites, {}).siteNameOf))
  ), [farms, sites]));
  return {
    ...indexing,
    sites,
    farms,
    progress: farms ? 0.8 + 0.2 * indexing.progress : 0.8 * reading.progress,
    error: reading.error ?? indexing.error,
  };
};

/**
 * How a lot stands against the register. Coverage shows first; the comparisons, which only ever warn, follow.
 * `job` is what sending needs, and is null while anything is out of date.
 */
export const useCoverage = (lot) => {
  const { commodity, country } = lot;
  const indexing = useCodeIndex();
  const { value: index, sites, farms } = indexing;
  const facts = useMemo(() => siteFacts(sites, { country }), [sites, country]);
  const listing = useItems(lot.texts.members);
  const sending = useItems(lot.revisions.at(-1)?.texts.plots);
  const [entries, sentPlots] = [listing.value, sending.value];

  const covering = useStage(useMemo(() => (
    index && entries && (() => coverLot(entries, commodity, index))
  ), [entries, commodity, index]));
  const coverage = covering.value;
  const comparing = useStage(useMemo(() => (
    coverage && sentPlots?.length > 0 && (() => changesSince(sentPlots, coverage, index, facts.countryOf))
  ), [sentPlots, coverage, index, facts]));

  // As text, so that a change to the list compares no site again.
  const siteIds = useMemo(() => covering.last && siteIdsOf(covering.last).sort().join(), [covering.last]);
  const surveying = useStage(useMemo(() => (
    index && siteIds !== null && (() => surveySites(farms, siteIds.split(',')))
  ), [index, farms, siteIds]));
  const survey = surveying.value;
  const warning = useStage(useMemo(() => (
    coverage && survey && (() => warnedFarms(coverage, survey))
  ), [coverage, survey]));

  const withoutCountry = useMemo(() => (
    covering.last?.farms.filter((farm) => !facts.countryOf(farm)).length ?? 0
  ), [covering.last, facts]);

  return {
    sites,
    siteNameOf: facts.siteNameOf,
    index: indexing.last,
    coverage: covering.last,
    survey: surveying.last,
    sentPlots: sending.last,
    changes: comparing.last ?? NONE,
    warned: warning.last ?? NONE,
    withoutCountry,
    job: coverage && survey && {
      lot, coverage, survey, register: farms, ...facts,
    },
    progress: coverage ? surveying.progress : indexing.progress,
    error: [indexing, listing, covering, surveying].find(({ error }) => error)?.error,
    sentError: sending.error ?? comparing.error,
  };
};
