import L from 'leaflet';

const button = (className, label, onPress) => {
  const element = Object.assign(L.DomUtil.create('button', className), { type: 'button', title: label });
  element.setAttribute('aria-label', label);
  element.addEventListener('click', onPress);
  return element;
};

/** Zoom and centring, at the bottom right where a thumb reaches them. */
export const addControls = (map, labels, onCentre) => {
  const column = L.DomUtil.create('div', 'controls');
  column.append(
    button('centre', labels.centre, onCentre),
    button('zoom-in', labels.zoomIn, () => map.zoomIn()),
    button('zoom-out', labels.zoomOut, () => map.zoomOut()),
  );
  L.DomEvent.disableClickPropagation(column);
  Object.assign(L.control({ position: 'bottomright' }), { onAdd: () => column }).addTo(map);
};
