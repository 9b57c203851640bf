export default {
  map: {
    label: 'Map', zoomIn: 'Zoom in', zoomOut: 'Zoom out', centre: 'Show my position',
  },
};
