import L from 'leaflet';
import { colors } from '../../../themes/theme';
import { latLngInView } from './places';

/** The boundary in hand. Until it is closed, a dashed line shows where it will close. */
export const addShapeLayer = (map) => {
  const quiet = { interactive: false, color: colors.text };
  const fill = L.polygon([], {
    ...quiet, stroke: false, fillColor: colors.header, fillOpacity: 0.45,
  }).addTo(map);
  const shared = L.polygon([], {
    ...quiet, stroke: false, fillColor: colors.error, fillOpacity: 0.55,
  }).addTo(map);
  const halo = L.polyline([], { ...quiet, color: colors.surface, weight: 6 }).addTo(map);
  const closing = L.polyline([], { ...quiet, weight: 2, dashArray: '4 7' }).addTo(map);
  const line = L.polyline([], { ...quiet, weight: 3 }).addTo(map);

  const inView = (ring) => ring.map((corner) => latLngInView(map, corner));

  return ({ polygon, overlaps }) => {
    const corners = inView(polygon);
    shared.setLatLngs(overlaps.map((ring) => [inView(ring)]));
    [fill, halo, line].forEach((layer) => layer.setLatLngs(corners));
    closing.setLatLngs(corners.length > 2 ? [corners[corners.length - 1], corners[0]] : []);
  };
};
