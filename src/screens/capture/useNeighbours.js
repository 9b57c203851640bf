import { useMemo, useState } from 'react';
import { regionAround, regionOfPoints, shapeOf } from '../../components/map/plotShapes';

const ENOUGH_TO_AIM = 200;

/**
 * What a capture map starts with: the site's other plots, and a region. It shows the farm's own `points`,
 * else the site until the first fix comes. It never moves again, lest the map shift under a finger.
 */
const useNeighbours = ({ survey, draft }, points, fix) => {
  const plots = useMemo(
    () => survey.farms().filter(({ id }) => id !== draft.id).map((farm) => shapeOf(farm, 'neighbour')),
    [survey, draft.id],
  );
  const [start] = useState(() => ({
    own: regionOfPoints(points), site: regionAround(survey.farms().slice(-ENOUGH_TO_AIM)),
  }));
  const [firstFix, setFirstFix] = useState(null);
  if (fix && !firstFix && points.length === 0) setFirstFix(regionOfPoints([fix.point]));

  return { plots, region: start.own ?? firstFix ?? start.site };
};

export default useNeighbours;
