import { isMapped } from '../../plots/farm/fields';
import { positionOf } from '../../plots/geometry/coordinates';
import { longitudeNear } from './longitudes';

/**
 * A farm as the map takes it: its id and geometry, and none of the user's text. Unmapped, it is not drawn.
 */
export const shapeOf = (farm, tone) => (farm.polygon
  ? { id: farm.id, tone, polygon: farm.polygon }
  : { id: farm.id, tone, point: isMapped(farm) ? positionOf(farm) : null });

/** [west, south, east, north] around [lon, lat] points, or null. Across 180° one side runs past ±180. */
export const regionOfPoints = (points) => {
  if (points.length === 0) return null;
  const region = [Infinity, Infinity, -Infinity, -Infinity];
  points.forEach((point) => {
    const lon = longitudeNear(point[0], points[0][0]);
    region[0] = Math.min(region[0], lon);
    region[1] = Math.min(region[1], point[1]);
    region[2] = Math.max(region[2], lon);
    region[3] = Math.max(region[3], point[1]);
  });
  return region;
};

// Among this many farms one boundary is a speck, and reading every corner would stall a phone.
const MANY_FARMS = 500;

/** Null when none of the farms is mapped. */
export const regionAround = (farms) => {
  const mapped = farms.filter(isMapped);
  return regionOfPoints(mapped.length > MANY_FARMS
    ? mapped.map(positionOf)
    : mapped.flatMap((farm) => farm.polygon ?? [positionOf(farm)]));
};
