import useText from '../../i18n/useText';
import DraftLoader from '../farmForm/DraftLoader';
import BoundaryEditor from './BoundaryEditor';

const BoundaryScreen = ({ route: { params } }) => {
  const { t } = useText();
  return (
    <DraftLoader title={t('boundary.title')} params={params}>
      {(work) => <BoundaryEditor work={work} />}
    </DraftLoader>
  );
};

export default BoundaryScreen;
