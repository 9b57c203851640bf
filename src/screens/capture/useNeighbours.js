import { useMemo, useState } from 'react';
import { regionAround, regionOfPoints, shapeOf } from '../../components/map/plotShapes';
import { isMapped } from '../../plots/farm/fields';

const ENOUGH_TO_AIM = 200;

/**
 * What a capture map starts with: the site's other plots, and a region, which is null while nothing is
 * known. It shows the farm's own `points`, else the site until the first fix comes. Then it moves
 * only to a `chosen` point, lest the map shift under a finger.
 */
const useNeighbours = ({ survey, draft }, points, fixPoint, chosen) => {
  const mapped = useMemo(() => survey.farms().filter(isMapped), [survey]);
  const plots = useMemo(
    () => mapped.filter(({ id }) => id !== draft.id).map((farm) => shapeOf(farm, 'neighbour')),
    [mapped, draft.id],
  );
  const [start] = useState(() => ({
    own: regionOfPoints(points), site: regionAround(mapped.slice(-ENOUGH_TO_AIM)),
  }));
  const [first, setFirst] = useState(null);
  if (fixPoint && !first && points.length === 0) setFirst(regionOfPoints([fixPoint]));

  return { plots, region: chosen ? regionOfPoints([chosen]) : start.own ?? first ?? start.site };
};

export default useNeighbours;
