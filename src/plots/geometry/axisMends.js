/** What undoes each slip in writing a position: [lon, lat] to [lon, lat]. The likeliest come first. */
export const AXIS_MENDS = {
  swap: ([lon, lat]) => [lat, lon],
  'negate-longitude': ([lon, lat]) => [-lon, lat],
  'negate-latitude': ([lon, lat]) => [lon, -lat],
  'negate-both': ([lon, lat]) => [-lon, -lat],
  'swap-negate-longitude': ([lon, lat]) => [-lat, lon],
  'swap-negate-latitude': ([lon, lat]) => [lat, -lon],
  'swap-negate-both': ([lon, lat]) => [-lat, -lon],
};
