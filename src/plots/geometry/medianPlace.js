import { wrapLongitude } from './coordinates.js';

function median(values) {
  const sorted = new Float64Array(values).sort();
  return (sorted[Math.floor((sorted.length - 1) / 2)] + sorted[Math.floor(sorted.length / 2)]) / 2;
}

/** The median [lon, lat] of mapped farms, or null without any. */
export function medianPlace(farms) {
  if (farms.length === 0) return null;
  const lons = farms.map((farm) => farm.longitude);
  // Farms on the far side of the earth are counted from 0° eastward, so that 180° is no gap.
  const isFarSide = lons.filter((lon) => lon > 90 || lon < -90).length > lons.length / 2;
  const lon = median(isFarSide ? lons.map((each) => (each < 0 ? each + 360 : each)) : lons);
  return [wrapLongitude(lon), median(farms.map((farm) => farm.latitude))];
}
