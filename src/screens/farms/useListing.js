import {
  startTransition, useCallback, useMemo, useState,
} from 'react';
import useSteps from '../../components/hooks/useSteps';
import useText from '../../i18n/useText';
import {
  listFarms, NEWEST_FIRST, nextSort, NO_FILTERS,
} from './listFarms';

const EVERYTHING = { query: '', filters: NO_FILTERS, sort: NEWEST_FIRST };

/** A search, filters and a sort, with the `listing` that they give. It is null until it is first made. */
const useListing = (contents) => {
  const { t } = useText();
  const [criteria, setCriteria] = useState(EVERYTHING);
  const { result, error } = useSteps(useMemo(
    () => contents && (() => listFarms(contents, criteria, t)),
    [contents, criteria, t],
  ), { quiet: true });
  const change = useCallback((changesTo) => setCriteria((last) => ({ ...last, ...changesTo(last) })), []);
  const actions = useMemo(() => ({
    search: (query) => change(() => ({ query })),
    filter: (changes) => change(({ filters }) => ({ filters: { ...filters, ...changes } })),
    sortBy: (by) => startTransition(() => change(({ sort }) => ({ sort: nextSort(sort, by) }))),
    showAll: () => change(() => ({ query: '', filters: NO_FILTERS })),
    reset: () => change(() => EVERYTHING),
  }), [change]);
  return {
    ...criteria,
    ...actions,
    isFiltered: Object.values(criteria.filters).some(Boolean),
    listing: contents ? result : null,
    error,
  };
};

export default useListing;
