/** The same meridian, written within 180° of `reference`. */
export const longitudeNear = (lon, reference) => lon - 360 * Math.round((lon - reference) / 360);
