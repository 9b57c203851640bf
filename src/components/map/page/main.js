// The page inside the map's WebView or frame. scripts/buildMapPage.js bundles it with Leaflet.
import L from 'leaflet';
import 'leaflet/dist/leaflet.css';
import { colors } from '../../../themes/theme';
import { addGrid, addTiles, WORLD_ZOOM } from './backdrop';
import { createCamera } from './camera';
import { addControls } from './controls';
import { listenToApp, tellApp } from './host';
import { addMarkerLayer } from './markerLayer';
import { pointOf } from './places';
import { addPlotLayer } from './plotLayer';
import { addPositionLayer } from './positionLayer';
import { addShapeLayer } from './shapeLayer';
import './page.css';

const REPEAT = { ms: 400, pixels: 16 };

Object.entries(colors).forEach(([name, color]) => document.body.style.setProperty(`--${name}`, color));

const createMap = () => L.map('map', {
  center: [0, 0],
  zoom: WORLD_ZOOM,
  minZoom: 1,
  maxZoom: 21,
  zoomSnap: 0.25,
  zoomControl: false,
  attributionControl: false,
  doubleClickZoom: false,
  fadeAnimation: false,
  trackResize: false,
});

const start = (map) => {
  L.control.scale({ imperial: false, maxWidth: 140 }).addTo(map);
  addGrid(map);
  const plots = addPlotLayer(map);
  const showShape = addShapeLayer(map);
  const camera = createCamera(map);
  const position = addPositionLayer(map, camera);
  const markers = addMarkerLayer(map, camera, (id, point) => tellApp({ type: 'move', id, point }));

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

  const HANDLERS = {
    setup: ({ interactive, labels, tileTemplate }) => {
      document.title = labels.map;
      map.getContainer().setAttribute('aria-label', labels.map);
      if (tileTemplate) addTiles(map, tileTemplate);
      if (!interactive) return;
      addControls(map, labels, position.centre);
      camera.makeRoomForControls();
    },
    cover: camera.cover,
    region: ({ region }) => camera.show(region),
    plots: (message) => {
      plots.receive(message);
      if (!message.last) tellApp({ type: 'more' });
    },
    highlight: ({ ids }) => plots.highlight(ids),
    shape: (shape) => {
      showShape(shape);
      markers.show(shape.markers);
    },
    position: position.show,
  };

  listenToApp((message) => HANDLERS[message.type](message));
  tellApp({ type: 'ready' });
};

// The map and each layer force a layout, which on top of loading this script would stall a slow phone.
setTimeout(() => setTimeout(start, 0, createMap()), 0);
