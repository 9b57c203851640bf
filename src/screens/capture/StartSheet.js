import { useState } from 'react';
import ConfirmSheet from '../../components/sheets/ConfirmSheet';
import useText from '../../i18n/useText';
import { readTypedPoint } from '../../plots/formats/values/typed';
import CoordinateFields from '../farmForm/CoordinateFields';
import { NOTHING_TYPED } from '../farmForm/draftPlace';

/** Asks where the plot is when nothing tells the map, which would otherwise show the whole world. */
const StartSheet = ({ onStart, onClose }) => {
  const { t } = useText();
  const [typed, setTyped] = useState(NOTHING_TYPED);
  const [tried, setTried] = useState(false);
  const { point } = readTypedPoint(typed.latitude, typed.longitude);
  return (
    <ConfirmSheet
      visible
      title={t('boundary.startTitle')}
      message={t('boundary.startAdvice')}
      confirmLabel={t('boundary.startConfirm')}
      cancelLabel={t('boundary.startByHand')}
      onConfirm={() => (point ? onStart(point) : setTried(true))}
      onClose={onClose}
    >
      <CoordinateFields value={typed} onChange={setTyped} tried={tried} />
    </ConfirmSheet>
  );
};

export default StartSheet;
