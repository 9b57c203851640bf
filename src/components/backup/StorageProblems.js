import { useSelector } from 'react-redux';
import useText from '../../i18n/useText';
import { selectSummaries } from '../../redux/sitesSlice';
import Notice from '../display/Notice';

/** Reports stored data that could not be read, for one site or for all. */
const StorageProblems = ({ siteId, style }) => {
  const { t } = useText();
  const problems = useSelector((state) => state.sites.problems);
  const summaries = useSelector(selectSummaries);
  return problems
    .filter((problem) => !siteId || problem.siteId === siteId)
    .map((problem) => (
      <Notice
        key={`${problem.code} ${problem.siteId}`}
        tone="error"
        title={summaries.find(({ site }) => site.id === problem.siteId)?.site.name}
        message={t(`storage.${problem.code}`)}
        style={style}
      />
    ));
};

export default StorageProblems;
