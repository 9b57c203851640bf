// The page inside the map's WebView or frame. scripts/buildMapPage.js bundles it with Leaflet.
import L from 'leaflet';
import 'leaflet/dist/leaflet.css';
import { colors } from '../../../themes/theme';
import { addGrid, addTiles } from './backdrop';
import { addControls } from './controls';
import { listenToApp, tellApp } from './host';
import { addMarkerLayer } from './markerLayer';
import { pointOf } from './places';
import { addPlotLayer } from './plotLayer';
import { addPositionLayer } from './positionLayer';
import { addShapeLayer } from './shapeLayer';
import './page.css';

const FIT = { padding: [32, 32], maxZoom: 18, animate: false };
const REPEAT = { ms: 400, pixels: 16 };

Object.entries(colors).forEach(([name, color]) => document.body.style.setProperty(`--${name}`, color));

const map = L.map('map', {
  center: [0, 0],
  zoom: 2,
  minZoom: 1,
  maxZoom: 21,
  zoomControl: false,
  attributionControl: false,
  doubleClickZoom: false,
  fadeAnimation: false,
});
L.control.scale({ imperial: false }).addTo(map);
addGrid(map);
const plots = addPlotLayer(map);
const showShape = addShapeLayer(map);
const position = addPositionLayer(map);
const markers = addMarkerLayer(map, { onMove: (id, point) => tellApp({ type: 'move', id, point }) });

const shown = { shape: { polygon: [], overlaps: [] }, position: null, region: null };
let userHasMoved = false;

const fitRegion = () => {
  if (!shown.region || map.getSize().y === 0) return;
  const [west, south, east, north] = shown.region;
  map.fitBounds([[south, west], [north, east < west ? east + 360 : east]], FIT);
  // The view may now be on another copy of the world.
  showShape(shown.shape);
  position.show(shown.position, { follow: false });
};

const press = (latLng) => tellApp({
  type: 'press', point: pointOf(latLng), markerId: markers.idAt(latLng), plotId: plots.idAt(latLng),
});

let lastTap = null;
map.on('click', ({ latlng, containerPoint }) => {
  const isRepeat = lastTap && Date.now() - lastTap.at < REPEAT.ms
    && containerPoint.distanceTo(lastTap.pixel) < REPEAT.pixels;
  lastTap = { at: Date.now(), pixel: containerPoint };
  if (!isRepeat) press(latlng);
});
map.on('keypress', ({ originalEvent: { key, target } }) => {
  if (key === 'Enter' && target === map.getContainer()) press(map.getCenter());
});
['mousedown', 'touchstart', 'wheel', 'keydown'].forEach((name) => {
  document.addEventListener(name, () => {
    userHasMoved = true;
  }, { capture: true, passive: true });
});
// The frame often gets its size only after the first region has arrived.
map.on('resize', () => userHasMoved || fitRegion());

const HANDLERS = {
  setup: ({ interactive, labels, tileTemplate }) => {
    document.title = labels.map;
    map.getContainer().setAttribute('aria-label', labels.map);
    if (interactive) addControls(map, labels, { onCentre: position.centre });
    if (tileTemplate) addTiles(map, tileTemplate);
  },
  region: ({ region }) => {
    shown.region = region;
    userHasMoved = false;
    map.invalidateSize();
    fitRegion();
  },
  plots: plots.receive,
  shape: (shape) => {
    shown.shape = shape;
    showShape(shape);
    markers.show(shape.markers);
  },
  position: (message) => {
    shown.position = message.position;
    position.show(message.position, { follow: true });
  },
};

listenToApp((message) => HANDLERS[message.type](message));
tellApp({ type: 'ready' });
