import { useState } from 'react';
import Button from '../../components/controls/Button';
import Page from '../../components/layout/Page';
import useText from '../../i18n/useText';
import { readTypedPoint } from '../../plots/formats/values/typed';
import { NO_PLACE } from '../../redux/draftThunks';
import CoordinateFields from '../farmForm/CoordinateFields';
import { NOTHING_TYPED } from '../farmForm/draftPlace';
import useLeave from '../farmForm/useLeave';

/** The way on without a GPS. `onStart` is called as typing begins, so that a late fix does not end it. */
const TypedPoint = ({
  work: { draft, change }, notice, onStart, onUseGps,
}) => {
  const { t, message } = useText();
  const leave = useLeave();
  const [tried, setTried] = useState(false);
  const typed = draft.typed ?? NOTHING_TYPED;
  const { finding } = readTypedPoint(typed.latitude, typed.longitude);

  const type = (next) => {
    onStart();
    change(() => ({ typed: next }));
  };
  const save = () => {
    setTried(true);
    if (finding) return;
    change(() => ({ ...NO_PLACE, using: 'typed', typed }));
    leave();
  };

  return (
    <Page title={t('point.title')} footer={<Button label={t('point.save')} onPress={save} />}>
      {notice}
      <CoordinateFields value={typed} onChange={type} error={tried && finding && message(finding)} />
      {onUseGps && <Button kind="secondary" icon="crosshairs-gps" label={t('point.useGps')} onPress={onUseGps} />}
    </Page>
  );
};

export default TypedPoint;
