// A farm's `accepted` lists the warnings that someone has looked at. Each holds only for its `basis`: the
// geometry and size of that day, and for a comparison the other farm's geometry too.
import { digest, groundText, sizeText } from '../farm/digest.js';
import { keepsOutOfEuFile } from './catalogue.js';

export const canAccept = (finding) => !keepsOutOfEuFile(finding);

const groundDigest = (farm) => digest(groundText(farm));

export const basisOf = (farm, other) => (
  digest(`${groundText(farm)} ${sizeText(farm)}`) + (other ? groundDigest(other) : '')
);

/** `other` is the farm that the finding compares it with, if any. */
export function isAccepted(farm, finding, other) {
  if (!farm.accepted?.some(({ code }) => code === finding.code) || !canAccept(finding)) return false;
  const basis = basisOf(farm, other);
  return farm.accepted.some((entry) => entry.code === finding.code && entry.basis === basis);
}

/**
 * The acceptances that no change to the farm has overtaken. Given a function for its `neighbours`, nor a
 * change to the one that it was compared with.
 */
export function standingAcceptances(farm, neighbours) {
  if (!farm.accepted) return [];
  const own = basisOf(farm);
  let around;
  const holdsWithNeighbour = (basis) => {
    around ??= neighbours();
    return around.some((other) => basis === own + groundDigest(other));
  };
  return farm.accepted.filter(({ basis }) => basis === own
    || (basis.startsWith(own) && (!neighbours || holdsWithNeighbour(basis))));
}
