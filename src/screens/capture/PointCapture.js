import { useMemo, useState } from 'react';
import Button from '../../components/controls/Button';
import useText from '../../i18n/useText';
import { NO_PLACE } from '../../redux/draftChanges';
import { knownPlaceOf } from '../farmForm/draftPlace';
import useLeave from '../farmForm/useLeave';
import AccuracyBadge from './AccuracyBadge';
import CaptureMap from './CaptureMap';
import CapturePage from './CapturePage';
import LocationNotice, { isBlocked } from './LocationNotice';
import Readout from './Readout';
import TypedPoint from './TypedPoint';
import useAccuracyGate from './useAccuracyGate';
import useLocation from './useLocation';
import useNeighbours from './useNeighbours';
import Way from './Way';

const PointCapture = ({ work }) => {
  const { t, place } = useText();
  const leave = useLeave();
  const location = useLocation();
  const { fix } = location;
  const gate = useAccuracyGate(fix);
  const [knownPlace] = useState(() => knownPlaceOf(work.draft, work.farm));
  const { plots, region } = useNeighbours(work, [], fix?.point);
  const [typing, setTyping] = useState(false);
  const markers = useMemo(() => [
    ...(fix ? [{ kind: 'pin', point: fix.point }] : []),
    ...(knownPlace ? [{ kind: 'known', point: knownPlace }] : []),
  ], [fix, knownPlace]);

  const notice = <LocationNotice location={location} wayOn={t('point.wayOn')} />;
  if (typing || isBlocked(location)) {
    return (
      <TypedPoint
        work={work}
        notice={notice}
        onStart={() => setTyping(true)}
        onUseGps={isBlocked(location) ? null : () => setTyping(false)}
      />
    );
  }

  const save = () => gate.admit((taken) => {
    work.change(() => ({ ...NO_PLACE, using: 'fix', fix: { ...taken, capturedAt: new Date().toISOString() } }));
    leave();
  });

  return (
    <CapturePage
      title={t('point.title')}
      tools={(
        <>
          {fix && !gate.passes && <Button kind="secondary" compact label={t('point.saveAnyway')} onPress={save} />}
          <Button label={t('point.save')} disabled={!gate.passes} onPress={save} />
          <Button kind="text" label={t('farmForm.typeCoordinates')} onPress={() => setTyping(true)} />
        </>
      )}
    >
      <CaptureMap region={region} plots={plots} markers={markers} position={fix} follow>
        <Readout
          figure={fix && place(fix.point)}
          badge={<AccuracyBadge location={location} gate={gate} />}
          hint={fix && !gate.passes ? t('point.waiting', { limit: gate.limitM }) : t('point.hint')}
        >
          {fix && knownPlace && <Way fix={fix} point={knownPlace} to="plot" />}
        </Readout>
        {notice}
      </CaptureMap>
      {gate.warning}
    </CapturePage>
  );
};

export default PointCapture;
