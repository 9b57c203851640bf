import L from 'leaflet';
import { colors } from '../../../themes/theme';
import { latLngInView } from './places';

const EDGE = [56, 56];

/** The phone's position in its accuracy circle. The map follows it, unless the user has looked away. */
export const addPositionLayer = (map) => {
  const circle = L.circle([0, 0], {
    interactive: false, radius: 0, color: colors.action, weight: 1, fillOpacity: 0.08,
  });
  const dot = L.marker([0, 0], {
    interactive: false, keyboard: false, zIndexOffset: -1000, icon: L.divIcon({ className: 'position', iconSize: [18, 18] }),
  });
  const layer = L.layerGroup([circle, dot]);

  return {
    show: (position, { follow }) => {
      document.body.classList.toggle('located', Boolean(position));
      if (!position) {
        layer.remove();
        return;
      }
      const wasInView = map.hasLayer(layer) && map.getBounds().contains(dot.getLatLng());
      const place = latLngInView(map, position.point);
      circle.setLatLng(place).setRadius(position.accuracyM);
      dot.setLatLng(place);
      layer.addTo(map);
      if (follow && wasInView && !map.getBounds().contains(place)) map.panInside(place, { padding: EDGE });
    },
    centre: () => map.setView(dot.getLatLng(), Math.max(map.getZoom(), 17)),
  };
};
