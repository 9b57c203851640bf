export default {
  map: {
    label: 'Carte', zoomIn: 'Zoomer', zoomOut: 'Dézoomer', centre: 'Afficher ma position',
  },
};
