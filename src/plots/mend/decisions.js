// What people decide about a farm without changing it. Each gives the farm, or null if there is nothing to
// do.
import {
  basisOf, canAccept, isAccepted, standingAcceptances,
} from '../checks/accepted.js';
import { withValues } from '../checks/revise.js';
import { fieldNamed } from '../farm/fields.js';
import { farmsAround } from './doubles.js';

/** The acceptances that hold for a farm of this survey today. */
export const acceptancesIn = (survey, farm) => standingAcceptances(farm, () => farmsAround(survey, farm));

const withValue = (farm, name, value) => withValues(farm, [[fieldNamed(name), value]]);

/** `survey` holds the farms that `findings` compare it with. Errors among them are passed over. */
export function accepting(farm, findings, note, survey) {
  const entries = findings.filter(canAccept).flatMap(({ code, otherId }) => {
    const other = otherId && survey.get(otherId);
    return isAccepted(farm, { code }, other) ? [] : [{ code, note, basis: basisOf(farm, other) }];
  });
  return entries.length > 0 ? withValue(farm, 'accepted', [...standingAcceptances(farm), ...entries]) : null;
}

export function takingBack(farm, isTaken) {
  const standing = standingAcceptances(farm);
  return standing.some(isTaken) ? withValue(farm, 'accepted', standing.filter((entry) => !isTaken(entry))) : null;
}

/** A farm that is held back already keeps its reason. */
export const holdingBack = (farm, reason) => (farm.heldBack ? null : withValue(farm, 'heldBack', reason));

export const releasing = (farm) => (farm.heldBack ? withValue(farm, 'heldBack', null) : null);
