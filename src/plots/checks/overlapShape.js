import { ringsInCommon } from '../geometry/clip.js';

/** The rings to draw where two farms overlap. */
export const sharedRings = (farm, other) => (farm.polygon && other.polygon ? ringsInCommon(farm, other) : []);
