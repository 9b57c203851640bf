import { useMemo, useState } from 'react';
import ConfirmSheet from '../../components/sheets/ConfirmSheet';
import Notice from '../../components/display/Notice';
import useText from '../../i18n/useText';
import { pointsOf } from '../../plots/walk/sketch';
import { pointOfDraft } from '../farmForm/draftPlace';
import BoundaryStatus from './BoundaryStatus';
import { CornerTools, MappingTools } from './BoundaryTools';
import CaptureMap from './CaptureMap';
import CapturePage from './CapturePage';
import { cornerMarkers } from './cornerMarkers';
import HistoryButtons, { HISTORY_HEIGHT } from './HistoryButtons';
import useAccuracyGate from './useAccuracyGate';
import useBoundaryEditor from './useBoundaryEditor';
import useBoundaryReview from './useBoundaryReview';
import useLeave from '../farmForm/useLeave';
import useLocation from './useLocation';
import useMappingService from './useMappingService';
import useNeighbours from './useNeighbours';

const BoundaryEditor = ({ work }) => {
  const { t } = useText();
  const leave = useLeave();
  const location = useLocation({ keepInBackground: true });
  const { fix } = location;
  const serviceRefused = useMappingService(location.permitted);
  const gate = useAccuracyGate(fix);
  const editor = useBoundaryEditor(work, fix, gate);
  const { sketch, selected, recording } = editor;
  const review = useBoundaryReview(work, editor);
  const [clearing, setClearing] = useState(false);

  const points = useMemo(() => pointsOf(sketch.corners), [sketch]);
  const polygon = useMemo(() => (sketch.closed ? [...points, points[0]] : points), [sketch, points]);
  const [knownPoint] = useState(() => pointOfDraft(work.draft, work.farm));
  const ownPoints = points.length === 0 && knownPoint ? [knownPoint] : points;
  const { plots, region } = useNeighbours(work, ownPoints, fix);
  const markers = useMemo(() => [
    ...cornerMarkers(sketch, selected),
    ...review.findings.filter(({ at, otherId }) => at && !otherId).map(({ at }) => ({ kind: 'alert', point: at })),
    ...(knownPoint && !sketch.closed ? [{ kind: 'pin', point: knownPoint }] : []),
  ], [sketch, selected, review, knownPoint]);

  const save = () => {
    editor.accept();
    leave();
  };
  const clear = () => {
    setClearing(false);
    editor.clear();
  };

  return (
    <CapturePage
      title={t('boundary.title')}
      action={points.length > 0 && !recording && { label: t('boundary.clear'), onPress: () => setClearing(true) }}
      tools={selected === null
        ? <MappingTools editor={editor} location={location} canSave={review.canSave} onSave={save} />
        : <CornerTools editor={editor} location={location} />}
    >
      <CaptureMap
        region={region}
        plots={plots}
        polygon={polygon}
        overlaps={review.overlapped}
        markers={markers}
        position={fix}
        coveredBottom={HISTORY_HEIGHT}
        follow={editor.isWalking}
        onPress={editor.pressMap}
        onMarkerPress={editor.pressMarker}
        onMarkerMove={editor.moveMarker}
      >
        <BoundaryStatus editor={editor} review={review} location={location} gate={gate} />
        {work.unstored && <Notice tone="error" message={t('draft.unstored')} />}
        {serviceRefused && recording && <Notice tone="warning" message={t('boundary.keepScreenOn')} />}
      </CaptureMap>
      <HistoryButtons editor={editor} />
      {gate.warning}
      <ConfirmSheet
        visible={clearing}
        title={t('boundary.clearTitle')}
        message={t('boundary.clearWarning')}
        confirmLabel={t('boundary.clearConfirm')}
        onConfirm={clear}
        onClose={() => setClearing(false)}
      />
    </CapturePage>
  );
};

export default BoundaryEditor;
