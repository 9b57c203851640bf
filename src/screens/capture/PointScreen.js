import useText from '../../i18n/useText';
import DraftLoader from '../farmForm/DraftLoader';
import PointCapture from './PointCapture';

const PointScreen = ({ route: { params } }) => {
  const { t } = useText();
  return (
    <DraftLoader title={t('point.title')} params={params}>
      {(work) => <PointCapture work={work} />}
    </DraftLoader>
  );
};

export default PointScreen;
