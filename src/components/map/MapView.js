import {
  useCallback, useDeferredValue, useEffect, useEffectEvent, useMemo, useRef, useState,
} from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import useText from '../../i18n/useText';
import { selectServerUrl } from '../../redux/sessionSlice';
import { colors, space } from '../../themes/theme';
import Notice from '../display/Notice';
import MapFrame from './MapFrame';
import { mapHtml } from './mapHtml';
import { plotMessages } from './plotMessages';

const NONE = [];
const START_MS = 8000;

/**
 * The app's one map. Places are [lon, lat]; keep the lists memoised.
 * - `region`: [west, south, east, north], fitted whenever its numbers change
 * - `plots`: `{ id, tone, point | polygon }`, see plotShapes.js; `highlighted`: the ids of some of them
 * - `markers`: `{ id, point, kind }`; the kinds are in page/markerLayer.js
 * - `polygon`: the boundary in hand, open or closed; `overlaps`: neighbours' rings, marked inside it
 * - `position`: the phone's `{ point, accuracyM }`; `follow` keeps it in view
 * - `coveredTop`, `coveredBottom`: how many pixels of the map lie under something else
 */
const MapView = ({
  region, plots = NONE, highlighted = NONE, markers = NONE, polygon, overlaps = NONE, position,
  follow = false, coveredTop = 0, coveredBottom = 0, interactive = true, label, style,
  onPress, onPlotPress, onMarkerPress, onMarkerMove,
}) => {
  const { t } = useText();
  const serverUrl = useSelector(selectServerUrl);
  const tilesUrl = serverUrl && `${serverUrl}/tiles/`;
  const html = useMemo(() => mapHtml(tilesUrl), [tilesUrl]);
  // A screen and the map's frame in one draw would stall a slow machine.
  const isScreenDrawn = useDeferredValue(true, false);
  const frame = useRef(null);
  const unsentPlots = useRef(null);
  const name = label ?? t('map.label');

  // The page starts empty each time it loads, so everything is sent again to each new `page`.
  const [page, setPage] = useState(null);
  const send = useCallback((message) => {
    if (page && message) frame.current?.post(JSON.stringify(message));
  }, [page]);

  const [attempt, setAttempt] = useState(0);
  const [overdueAttempt, setOverdueAttempt] = useState(null);
  const restart = () => {
    setPage(null);
    setAttempt(attempt + 1);
  };
  useEffect(() => {
    if (page) return undefined;
    const timer = setTimeout(() => setOverdueAttempt(attempt), START_MS);
    return () => clearTimeout(timer);
  }, [page, attempt]);

  const setup = useEffectEvent(() => ({
    type: 'setup',
    interactive,
    tileTemplate: tilesUrl && `${tilesUrl}{z}/{x}/{y}`,
    labels: {
      map: name, zoomIn: t('map.zoomIn'), zoomOut: t('map.zoomOut'), centre: t('map.centre'),
    },
  }));
  const regionText = JSON.stringify(region ?? null);

  useEffect(() => send(setup()), [send]);
  useEffect(() => send({ type: 'cover', top: coveredTop, bottom: coveredBottom }), [send, coveredTop, coveredBottom]);
  useEffect(() => send({ type: 'region', region: JSON.parse(regionText) }), [send, regionText]);
  useEffect(() => send({
    type: 'shape', polygon: polygon ?? NONE, overlaps, markers,
  }), [send, polygon, overlaps, markers]);
  useEffect(() => send({ type: 'position', position, follow }), [send, position, follow]);
  useEffect(() => send({ type: 'highlight', ids: highlighted }), [send, highlighted]);
  useEffect(() => {
    if (!page) return;
    unsentPlots.current = plotMessages(plots, page.sentRings);
    send(unsentPlots.current.next().value);
  }, [page, send, plots]);

  const receive = (text) => {
    const message = JSON.parse(text);
    if (message.type === 'ready') setPage({ sentRings: new Map() });
    else if (message.type === 'more') send(unsentPlots.current.next().value);
    else if (message.type === 'move') onMarkerMove?.(message.id, message.point);
    else if (message.markerId && onMarkerPress) onMarkerPress(message.markerId);
    else if (message.plotId && onPlotPress) onPlotPress(message.plotId);
    else onPress?.(message.point);
  };

  return (
    <View style={[styles.map, style]}>
      <View style={[styles.frame, !interactive && styles.still]}>
        {isScreenDrawn && (
          <MapFrame
            key={attempt}
            ref={frame}
            html={html}
            label={name}
            interactive={interactive}
            onMessage={receive}
            onGone={restart}
          />
        )}
      </View>
      {!page && overdueAttempt === attempt && (
        <Notice
          tone="warning"
          title={t('map.notStarted')}
          message={t(Platform.OS === 'android' ? 'map.updateWebView' : 'map.worksWithout')}
          actions={[{ label: t('common.retry'), onPress: restart }]}
          style={[styles.notice, { marginBottom: coveredBottom + space.sm }]}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  map: { justifyContent: 'flex-end', overflow: 'hidden', backgroundColor: colors.pressed },
  frame: { position: 'absolute', inset: 0 },
  notice: { margin: space.sm },
  still: { pointerEvents: 'none' },
});

export default MapView;
