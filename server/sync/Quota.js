import { ServerProblem } from '../errors.js';
import { DEFAULT_QUOTA_MB, ROW_BYTES } from '../limits.js';

// Deletions may pass the quota by this much, so that a full account can be cleared.
const ROOM_FOR_DELETIONS = 1.1;

const costOf = (stored) => (stored ? stored.bytes + ROW_BYTES : 0);

/** Counts what one account stores. Each of `before` and `after` is `{ bytes }`, or nothing. */
export class Quota {
  constructor(storedBytes, megabytes = DEFAULT_QUOTA_MB) {
    Object.assign(this, { storedBytes, megabytes });
  }

  replace(before, after) {
    const growth = costOf(after) - costOf(before);
    const limit = this.megabytes * 2 ** 20 * (after?.record?.deleted ? ROOM_FOR_DELETIONS : 1);
    if (growth > 0 && this.storedBytes + growth > limit) throw new ServerProblem('quota-exceeded', this.megabytes);
    this.storedBytes += growth;
  }
}
