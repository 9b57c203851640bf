import L from 'leaflet';
import { latLngInView, pointOf } from './places';

const TARGET = 48;

// In order of priority. A marker is left out while another is within `room` pixels; zooming in shows it.
// A handle takes the taps within its `reach` in pixels, which is a fingertip unless the marker gives one.
const KINDS = {
  selected: {
    room: 0, height: 2000, isHandle: true, draggable: true,
  },
  alert: { room: 0, height: 1000 },
  pin: { room: 0 },
  known: { room: 0 },
  weak: { room: 0, isHandle: true },
  corner: { room: 16, isHandle: true },
  between: { room: 30, isHandle: true },
};

export const addMarkerLayer = (map, camera, onMove) => {
  const layer = L.layerGroup().addTo(map);
  let wanted = [];
  let shown = [];
  let dragging = false;

  const addMarker = ({ id, kind }, place) => {
    const { draggable = false, height = 0 } = KINDS[kind];
    L.marker(place, {
      draggable,
      interactive: draggable,
      keyboard: false,
      zIndexOffset: height,
      icon: L.divIcon({ className: `marker ${kind}`, iconSize: [TARGET, TARGET] }),
    })
      .on('dragstart', () => {
        dragging = true;
      })
      .on('dragend', ({ target }) => {
        dragging = false;
        onMove(id, pointOf(target.getLatLng()));
      })
      .addTo(layer);
  };

  const draw = () => {
    if (dragging) return;
    const view = map.getBounds().pad(0.2);
    layer.clearLayers();
    shown = [];
    Object.entries(KINDS).forEach(([kind, { room }]) => {
      wanted.filter((marker) => marker.kind === kind).forEach((marker) => {
        const place = latLngInView(map, marker.point);
        if (!view.contains(place)) return;
        const pixel = map.project(place);
        const isCrowded = shown.some((other) => KINDS[other.kind].isHandle
          && other.pixel.distanceTo(pixel) < room);
        if (isCrowded) return;
        shown.push({ ...marker, pixel });
        addMarker(marker, place);
      });
    });
  };
  map.on('moveend', draw);

  return {
    show: (markers) => {
      const [before, selected] = [wanted, markers].map((list) => list.find(({ kind }) => kind === 'selected'));
      wanted = markers;
      if (selected && selected.id !== before?.id) camera.keepInView(latLngInView(map, selected.point));
      draw();
    },

    /** Corners lie closer together than a finger is wide, so the nearest one takes the tap. */
    idAt: (latLng) => {
      const pixel = map.project(latLng);
      const away = (marker) => marker.pixel.distanceTo(pixel);
      const [nearest] = shown
        .filter((marker) => KINDS[marker.kind].isHandle && away(marker) < (marker.reach ?? TARGET / 2))
        .sort((a, b) => away(a) - away(b));
      return nearest?.id ?? null;
    },
  };
};
