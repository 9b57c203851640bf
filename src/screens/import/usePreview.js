import { useMemo } from 'react';
import useRead from '../../components/hooks/useRead';
import useSteps from '../../components/hooks/useSteps';
import { previewImport } from '../../plots/formats/import/previewImport';
import { useRecords } from '../../redux/hooks';
import useOpenSite from '../../redux/useOpenSite';
import { loadOtherFarms } from '../../services/storeImport';

/** The preview of a table against the site as it is now. While `isPaused`, the last one stays. */
const usePreview = (siteId, table, choices, isPaused) => {
  const records = useRecords();
  const { site, contents, ...loading } = useOpenSite(siteId);
  const { columns } = choices;
  const siteFarms = useMemo(
    () => (contents && loading.progress === null && !isPaused ? contents.survey.farms() : null),
    [contents, loading.progress, isPaused],
  );

  const others = useRead(useMemo(
    () => siteFarms && (() => loadOtherFarms(records, { table, columns, siteFarms })),
    [records, table, columns, siteFarms],
  ));
  const otherFarms = others.value;
  const checking = useSteps(useMemo(() => otherFarms && (() => previewImport(table, choices, siteFarms, {
    siteId, sites: records.summaries().map((summary) => summary.site), otherFarms, offersMends: true,
  })), [records, siteId, table, choices, siteFarms, otherFarms]));

  const error = loading.error ?? others.error ?? checking.error;
  return {
    site,
    preview: checking.result,
    progress: checking.progress,
    error,
    isCurrent: Boolean(otherFarms) && !checking.busy && !error,
  };
};

export default usePreview;
