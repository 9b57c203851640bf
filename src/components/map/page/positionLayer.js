import L from 'leaflet';
import { colors } from '../../../themes/theme';
import { latLngInView, pointOf } from './places';

/** The phone's position in its accuracy circle. With `follow` the map goes along, unless it looks away. */
export const addPositionLayer = (map, camera) => {
  const circle = L.circle([0, 0], {
    interactive: false, radius: 0, color: colors.muted, weight: 1, fillOpacity: 0.1,
  });
  const dot = L.marker([0, 0], {
    interactive: false, keyboard: false, zIndexOffset: -1000, icon: L.divIcon({ className: 'position', iconSize: [18, 18] }),
  });
  const layer = L.layerGroup([circle, dot]);

  const placeAt = (point) => [circle, dot].forEach((part) => part.setLatLng(latLngInView(map, point)));
  map.on('fitted', () => placeAt(pointOf(dot.getLatLng())));

  return {
    show: ({ position, follow }) => {
      const wasInView = map.getBounds().contains(dot.getLatLng());
      document.body.classList.toggle('located', Boolean(position));
      if (!position) {
        layer.remove();
        return;
      }
      placeAt(position.point);
      circle.setRadius(position.accuracyM);
      layer.addTo(map);
      if (wasInView && follow) camera.keepInView(dot.getLatLng());
    },
    centre: () => map.setView(dot.getLatLng(), Math.max(map.getZoom(), 17)),
  };
};
