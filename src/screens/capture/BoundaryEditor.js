import { useMemo, useState } from 'react';
import ConfirmSheet from '../../components/sheets/ConfirmSheet';
import Notice from '../../components/display/Notice';
import useText from '../../i18n/useText';
import { withStoredAccuracy } from '../../plots/walk/accuracy';
import { isEdited, pointsOf } from '../../plots/walk/sketch';
import { knownPlaceOf, pointOfDraft } from '../farmForm/draftPlace';
import useLeave from '../farmForm/useLeave';
import BoundaryStatus from './BoundaryStatus';
import { CornerTools, MappingTools } from './BoundaryTools';
import CaptureMap from './CaptureMap';
import CapturePage from './CapturePage';
import { cornerMarkers, findingMarkers } from './cornerMarkers';
import HistoryButtons, { HISTORY_HEIGHT } from './HistoryButtons';
import StartSheet from './StartSheet';
import useAccuracyGate from './useAccuracyGate';
import useBoundaryEditor from './useBoundaryEditor';
import useBoundaryReview from './useBoundaryReview';
import useLocation from './useLocation';
import useMappingService from './useMappingService';
import useNeighbours from './useNeighbours';

// More than this is seldom a farm, and often a map that was zoomed far out.
const ASK_OVER_HA = 1000;

const BoundaryEditor = ({ work }) => {
  const { t, area } = useText();
  const leave = useLeave();
  const { draft, farm } = work;
  const location = useLocation({ keepInBackground: true });
  const { fix } = location;
  const serviceRefused = useMappingService(location.permitted);
  const gate = useAccuracyGate(fix);
  const editor = useBoundaryEditor(work, fix, gate);
  const {
    sketch, selected, recording, isTapping,
  } = editor;
  const review = useBoundaryReview(work, editor);
  // 'clear', 'large' or 'start'
  const [question, setQuestion] = useState(null);
  const [startPoint, setStartPoint] = useState(null);

  const corners = useMemo(() => withStoredAccuracy(sketch.corners, farm), [sketch, farm]);
  const points = useMemo(() => pointsOf(sketch.corners), [sketch]);
  const polygon = useMemo(() => (sketch.closed ? [...points, points[0]] : points), [sketch, points]);
  const [known] = useState(() => ({ point: pointOfDraft(draft, farm), place: knownPlaceOf(draft, farm) }));
  const ownPoints = points.length === 0 && known.place ? [known.place] : points;
  const { plots, region } = useNeighbours(work, ownPoints, fix?.point, startPoint);
  // The known place may be wrong, so the map goes to where the walk begins.
  const [isFresh] = useState(points.length === 0);
  if (isFresh && known.place && !startPoint && sketch.corners[0]?.accuracyM) setStartPoint(points[0]);
  const markers = useMemo(() => [
    ...cornerMarkers(corners, sketch.closed, { selected, isTapping, recording }),
    ...findingMarkers(review),
    ...(known.point && !sketch.closed ? [{ kind: 'known', point: known.point }] : []),
  ], [corners, sketch, selected, isTapping, recording, review, known]);

  const answer = (action) => (...values) => {
    setQuestion(null);
    action?.(...values);
  };
  const accept = () => {
    editor.accept();
    leave();
  };
  const save = () => (review.areaHa > ASK_OVER_HA && isEdited(sketch) ? setQuestion('large') : accept());
  const startTapping = () => {
    editor.startTapping();
    if (!region) setQuestion('start');
  };
  const tools = { editor, location };

  return (
    <CapturePage
      title={t('boundary.title')}
      action={points.length > 0 && !recording && { label: t('boundary.clear'), onPress: () => setQuestion('clear') }}
      tools={selected === null
        ? <MappingTools {...tools} canSave={review.canSave} onTap={startTapping} onSave={save} />
        : <CornerTools {...tools} />}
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
        <BoundaryStatus
          editor={editor}
          review={review}
          location={location}
          gate={gate}
          knownPlace={known.place}
          hasWeakCorner={corners.some(({ lowAccuracy }) => lowAccuracy)}
        />
        {work.unstored && <Notice tone="error" message={t('draft.unstored')} />}
        {serviceRefused && recording && <Notice tone="warning" message={t('boundary.keepScreenOn')} />}
      </CaptureMap>
      <HistoryButtons editor={editor} />
      {gate.warning}
      {question === 'start' && !region && <StartSheet onStart={answer(setStartPoint)} onClose={answer()} />}
      <ConfirmSheet
        visible={question === 'clear'}
        title={t('boundary.clearTitle')}
        message={t('boundary.clearWarning')}
        confirmLabel={t('boundary.clearConfirm')}
        onConfirm={answer(editor.clear)}
        onClose={answer()}
      />
      <ConfirmSheet
        visible={question === 'large'}
        title={t('boundary.largeTitle', { area: area(review.areaHa ?? 0) })}
        message={t('boundary.largeWarning')}
        confirmLabel={t('boundary.largeConfirm')}
        onConfirm={answer(accept)}
        onClose={answer()}
      />
    </CapturePage>
  );
};

export default BoundaryEditor;
