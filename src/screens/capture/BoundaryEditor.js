import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import ConfirmSheet from '../../components/ConfirmSheet';
import MapView from '../../components/map/MapView';
import Notice from '../../components/Notice';
import Page from '../../components/Page';
import useText from '../../i18n/useText';
import { pointsOf } from '../../plots/walk/sketch';
import { pointOfDraft } from '../farmForm/draftPlace';
import FindingNotice from '../farmForm/FindingNotice';
import AccuracyBadge from './AccuracyBadge';
import { CornerTools, MappingTools } from './BoundaryTools';
import { cornerMarkers } from './cornerMarkers';
import HistoryButtons from './HistoryButtons';
import LocationNotice from './LocationNotice';
import MapOverlay from './MapOverlay';
import useAccuracyGate from './useAccuracyGate';
import useBoundaryEditor from './useBoundaryEditor';
import useBoundaryReview from './useBoundaryReview';
import useLeave from '../farmForm/useLeave';
import useLocation from './useLocation';
import useMappingService from './useMappingService';
import useNeighbours from './useNeighbours';

const hintOf = ({ sketch, mode, selected }, gate) => {
  if (selected !== null) return 'selected';
  if (sketch.closed) return 'closed';
  return mode === 'record' && !gate.passes ? 'waiting' : mode;
};

const BoundaryEditor = ({ work }) => {
  const { t, area } = useText();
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
    ...(knownPoint ? [{ kind: 'pin', point: knownPoint }] : []),
  ], [sketch, selected, review, knownPoint]);

  const save = () => {
    editor.accept();
    leave();
  };
  const clear = () => {
    setClearing(false);
    editor.clear();
  };
  const count = points.length;
  const needsLocation = editor.mode !== 'tap' && !sketch.closed && selected === null;

  return (
    <Page
      title={t('boundary.title')}
      action={count > 0 && !recording && { label: t('boundary.clear'), onPress: () => setClearing(true) }}
      scroll={false}
      footer={selected === null
        ? <MappingTools editor={editor} location={location} canSave={review.canSave} onSave={save} />
        : <CornerTools editor={editor} location={location} />}
    >
      <View style={styles.fill}>
        <MapView
          region={region}
          plots={plots}
          polygon={polygon}
          overlaps={review.shared}
          markers={markers}
          position={fix}
          onPress={editor.pressMap}
          onMarkerPress={editor.pressMarker}
          onMarkerMove={editor.moveMarker}
          style={styles.fill}
        />
        <HistoryButtons editor={editor} />
        <MapOverlay
          figure={[review.areaHa > 0 && area(review.areaHa), t('boundary.corners', { count })].filter(Boolean).join(' · ')}
          detail={t(`boundary.hints.${hintOf(editor, gate)}`, { corner: selected + 1, limit: gate.limitM })}
          badge={<AccuracyBadge location={location} gate={gate} />}
        >
          {work.unstored && <Notice tone="error" message={t('draft.unstored')} />}
          {review.findings.length > 0 && <FindingNotice finding={review.findings[0]} />}
          {needsLocation && <LocationNotice location={location} wayOn={t('boundary.wayOn')} />}
          {serviceRefused && recording && <Notice tone="warning" message={t('boundary.keepScreenOn')} />}
        </MapOverlay>
      </View>
      {gate.warning}
      <ConfirmSheet
        visible={clearing}
        title={t('boundary.clearTitle')}
        message={t('boundary.clearWarning')}
        confirmLabel={t('boundary.clearConfirm')}
        onConfirm={clear}
        onClose={() => setClearing(false)}
      />
    </Page>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
});

export default BoundaryEditor;
