import {
  useCallback, useEffect, useEffectEvent, useMemo, useRef, useState,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import useText from '../../i18n/useText';
import { selectServerUrl } from '../../redux/sessionSlice';
import { colors } from '../../themes/theme';
import MapFrame from './MapFrame';
import { mapHtml } from './mapHtml';
import { plotMessages } from './plotMessages';

const NONE = [];

/**
 * The app's one map. Places are [lon, lat]; keep `plots`, `markers` and `polygon` memoised.
 * - `region`: [west, south, east, north], fitted whenever its numbers change
 * - `plots`: `{ id, tone, point | polygon }`, see plotShapes.js
 * - `markers`: `{ id, point, kind }`; the kinds are in page/markerLayer.js
 * - `polygon`: the boundary in hand, open or closed; `overlaps`: neighbours' rings, marked inside it
 * - `position`: the phone's `{ point, accuracyM }`; `follow` keeps it in view
 * - `coveredTop`, `coveredBottom`: how many pixels of the map lie under something else
 */
const MapView = ({
  region, plots = NONE, markers = NONE, polygon, overlaps = NONE, position, follow = false,
  coveredTop = 0, coveredBottom = 0, interactive = true, label, style,
  onPress, onPlotPress, onMarkerPress, onMarkerMove,
}) => {
  const { t } = useText();
  const serverUrl = useSelector(selectServerUrl);
  const tilesUrl = serverUrl && `${serverUrl}/tiles/`;
  const html = useMemo(() => mapHtml(tilesUrl), [tilesUrl]);
  const frame = useRef(null);
  const unsentPlots = useRef(null);
  const name = label ?? t('map.label');

  // The page starts empty each time it loads, so everything is sent again when this count rises.
  const [loads, setLoads] = useState(0);
  const send = useCallback((message) => {
    if (loads > 0 && message) frame.current?.post(JSON.stringify(message));
  }, [loads]);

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
  useEffect(() => {
    unsentPlots.current = plotMessages(plots);
    send(unsentPlots.current.next().value);
  }, [send, plots]);

  const receive = (text) => {
    const message = JSON.parse(text);
    if (message.type === 'ready') setLoads((count) => count + 1);
    else if (message.type === 'more') send(unsentPlots.current.next().value);
    else if (message.type === 'move') onMarkerMove?.(message.id, message.point);
    else if (message.markerId && onMarkerPress) onMarkerPress(message.markerId);
    else if (message.plotId && onPlotPress) onPlotPress(message.plotId);
    else onPress?.(message.point);
  };

  return (
    <View style={[styles.map, !interactive && styles.still, style]}>
      <MapFrame ref={frame} html={html} label={name} interactive={interactive} onMessage={receive} />
    </View>
  );
};

const styles = StyleSheet.create({
  map: { overflow: 'hidden', backgroundColor: colors.pressed },
  still: { pointerEvents: 'none' },
});

export default MapView;
