export const en = {
  geometry: { unmapped: 'Not mapped' },
  farms: { noSize: 'No size' },
};

export const fr = {
  geometry: { unmapped: 'Non cartographiée' },
  farms: { noSize: 'Sans superficie' },
};
