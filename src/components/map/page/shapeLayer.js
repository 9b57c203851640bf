import L from 'leaflet';
import { colors } from '../../../themes/theme';
import { latLngInView } from './places';

// The browser cuts the neighbours to the boundary as it paints, so no intersection need be computed.
const clipTo = (layer, shape) => {
  const [clip, use] = [L.SVG.create('clipPath'), L.SVG.create('use')];
  shape.getElement().setAttribute('id', 'boundary');
  use.setAttribute('href', '#boundary');
  clip.setAttribute('id', 'inside');
  clip.append(use);
  shape.getElement().ownerSVGElement.append(clip);
  layer.getElement().setAttribute('clip-path', 'url(#inside)');
};

/**
 * The boundary in hand. Until it is closed, a dashed line shows where it will close. The `side` of
 * a 'gap' marker was not walked, and is drawn broken.
 */
export const addShapeLayer = (map) => {
  const quiet = { interactive: false, color: colors.text };
  const fill = L.polygon([], {
    ...quiet, stroke: false, fillColor: colors.header, fillOpacity: 0.45,
  }).addTo(map);
  const shared = L.polygon([], {
    ...quiet, stroke: false, fillColor: colors.error, fillOpacity: 0.55, fillRule: 'nonzero',
  }).addTo(map);
  const halo = L.polyline([], { ...quiet, color: colors.surface, weight: 6 }).addTo(map);
  const closing = L.polyline([], { ...quiet, weight: 2, dashArray: '4 7' }).addTo(map);
  const line = L.polyline([], { ...quiet, weight: 3 }).addTo(map);
  const gapHalo = L.polyline([], { ...quiet, color: colors.surface, weight: 8 }).addTo(map);
  const gaps = L.polyline([], {
    ...quiet, color: colors.warning, weight: 5, dashArray: '9 7', lineCap: 'butt', className: 'gap',
  }).addTo(map);
  clipTo(shared, fill);

  const inView = (ring) => ring.map((corner) => latLngInView(map, corner));

  let shape = { polygon: [], overlaps: [], markers: [] };
  const draw = () => {
    const { polygon, overlaps, markers } = shape;
    const corners = inView(polygon);
    shared.setLatLngs(overlaps.map((ring) => [inView(ring)]));
    [fill, halo, line].forEach((layer) => layer.setLatLngs(corners));
    closing.setLatLngs(corners.length > 2 ? [corners[corners.length - 1], corners[0]] : []);
    const unwalked = markers.filter(({ kind }) => kind === 'gap').map(({ side }) => inView(side));
    [gapHalo, gaps].forEach((layer) => layer.setLatLngs(unwalked));
  };
  // The view may now be on another copy of the world.
  map.on('fitted', draw);

  return (next) => {
    shape = next;
    draw();
  };
};
