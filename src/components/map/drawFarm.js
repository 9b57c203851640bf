import { isMapped } from '../../plots/farm/fields';
import { positionOf } from '../../plots/geometry/coordinates';
import { regionAround, shapeOf } from './plotShapes';

// About 100 m, so that a point still shows its surroundings.
const LEAST_MARGIN_DEGREES = 0.001;

const surroundingsOf = ([west, south, east, north]) => {
  const margin = Math.max(LEAST_MARGIN_DEGREES, 2 * (east - west), 2 * (north - south));
  return [west - margin, south - margin, east + margin, north + margin];
};

/** The MapView props that mark one farm: its boundary or pin, its overlaps, and where its findings point. */
export const markFarm = (survey, farm) => {
  const findings = survey.findingsOf(farm.id);
  const markers = findings.filter(({ at }) => at)
    .map(({ at }, index) => ({ id: `finding ${index}`, point: at, kind: 'alert' }));
  if (isMapped(farm) && !farm.polygon) markers.push({ id: 'farm', point: positionOf(farm), kind: 'pin' });
  return {
    polygon: farm.polygon,
    overlaps: findings.filter(({ code }) => code === 'overlap').map(({ otherId }) => survey.get(otherId).polygon),
    markers,
  };
};

/** The same among its neighbours, and in view. `region` is null for a farm that is not mapped. */
export const drawFarm = (survey, farmId) => {
  const farm = survey.get(farmId);
  const region = regionAround([farm]);
  const nearby = region ? survey.within(surroundingsOf(region)) : [];
  return {
    ...markFarm(survey, farm),
    region,
    plots: nearby.map((other) => shapeOf(other, other.id === farmId ? 'focus' : 'neighbour')),
  };
};
