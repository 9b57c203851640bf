import { useState } from 'react';
import Button from '../../components/controls/Button';
import Page from '../../components/layout/Page';
import useText from '../../i18n/useText';
import { readTypedPoint } from '../../plots/formats/values/typed';
import CoordinateFields from '../farmForm/CoordinateFields';
import { hasBoundary, typedOf, typing } from '../farmForm/draftPlace';
import useLeave from '../farmForm/useLeave';

/**
 * The way on without a GPS. These are the form's own coordinates, except that a boundary gives way to them
 * only on Save. `onStart` is called as typing begins, so that a late fix does not end it.
 */
const TypedPoint = ({
  work: { draft, farm, change }, notice, onStart, onUseGps,
}) => {
  const { t } = useText();
  const leave = useLeave();
  const [tried, setTried] = useState(false);
  const [held, setHeld] = useState(null);
  const typed = held ?? typedOf(draft, farm);
  const apply = (next) => change((latest) => typing(latest, farm, next));

  const type = (next) => {
    onStart();
    if (hasBoundary(draft, farm)) setHeld(next);
    else apply(next);
  };
  const save = () => {
    setTried(true);
    if (!readTypedPoint(typed.latitude, typed.longitude).point) return;
    apply(typed);
    leave();
  };

  return (
    <Page title={t('point.title')} footer={<Button label={t('point.save')} onPress={save} />}>
      {notice}
      <CoordinateFields value={typed} onChange={type} tried={tried} />
      {onUseGps && <Button kind="secondary" icon="crosshairs-gps" label={t('point.useGps')} onPress={onUseGps} />}
    </Page>
  );
};

export default TypedPoint;
