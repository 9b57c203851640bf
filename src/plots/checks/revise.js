import { positionOf, swapPosition } from '../geometry/coordinates.js';
import { hasFinding } from './catalogue.js';
import { checkPlot } from './checkPlot.js';

/** The commodity as it was given: null when none was, though such a farm is stored as 'other'. */
export const givenCommodity = (farm) => (
  farm.commodity === 'other' && hasFinding(farm, 'commodity-missing') ? null : farm.commodity
);

/**
 * Checks a stored farm again with some of checkPlot's inputs changed, and keeps the rest of its record.
 * @returns {{farm: ?object, findings: object[]}}
 */
export function reviseFarm(farm, changes) {
  const checked = checkPlot({
    ...farm,
    commodity: givenCommodity(farm),
    point: positionOf(farm),
    polygon: changes.point ? null : farm.polygon,
    lowAccuracy: hasFinding(farm, 'low-accuracy'),
    ...changes,
  });
  return { farm: checked.farm && { ...farm, ...checked.farm }, findings: checked.findings };
}

export const swapAxes = (farm) => reviseFarm(
  farm, (
    farm.polygon ? { polygon: farm.polygon.map(swapPosition) } : { point: [farm.latitude, farm.longitude] }
  ),
);
