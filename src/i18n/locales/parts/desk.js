export const en = {
  geometry: { unmapped: 'Not mapped' },
  farms: { noSize: 'No size' },
  map: {
    notStarted: 'The map did not start',
    worksWithout: 'Everything else works without it.',
    updateWebView: 'Update Android System WebView or Chrome. GPS capture works without the map.',
  },
};

export const fr = {
  geometry: { unmapped: 'Non cartographiée' },
  farms: { noSize: 'Sans superficie' },
  map: {
    notStarted: 'La carte n’a pas démarré',
    worksWithout: 'Tout le reste fonctionne sans elle.',
    updateWebView: 'Mettez à jour Android System WebView ou Chrome. Le relevé GPS fonctionne sans la carte.',
  },
};
