import { failureKey } from './failureKey';

const RETRY_DELAYS_MS = [30 * 1000, 2 * 60 * 1000, 10 * 60 * 1000];
// Lets a burst of edits go in one backup.
const SETTLE_MS = 1500;

/** Decides when to back up: soon after an edit, a launch or a new connection, and again after a failure. */
export class BackupSchedule {
  /** `mayStart()` says whether a backup may start by itself; `onChange` hears `{ failure, retryAt }`. */
  constructor({
    backUp, mayStart, hasPending, onChange,
  }) {
    this.backUp = backUp;
    this.mayStart = mayStart;
    this.hasPending = hasPending;
    // Even with nothing to send, the server may have news, or have lost something.
    this.owesLook = true;
    this.onChange = onChange;
    this.timer = null;
    this.current = null;
    this.failures = 0;
  }

  isDue() {
    return this.mayStart() && (this.owesLook || this.hasPending());
  }

  /** The app is going out of sight, where timers stop. */
  left() {
    if (this.mayStart() && this.hasPending()) this.start();
  }

  returned() {
    this.owesLook = true;
    this.edited();
  }

  /** An edit does not hurry a retry, but it does get its own attempts once the retries are used up. */
  edited() {
    if (!this.timer && !this.current) this.begin();
  }

  begin() {
    this.failures = 0;
    this.wait(SETTLE_MS);
  }

  /** Circumstances have changed: gives up the run under way, and plans afresh. */
  reset() {
    this.current?.stopper.abort();
    this.owesLook = true;
    this.begin();
    this.onChange({ failure: null, retryAt: null });
  }

  /** At the user's request. Resolves to whether it succeeded. */
  now() {
    this.failures = 0;
    return this.start(true);
  }

  forgetPlan() {
    clearTimeout(this.timer);
    this.timer = null;
  }

  wait(delay) {
    this.forgetPlan();
    if (!this.isDue()) return;
    this.timer = setTimeout(() => {
      this.timer = null;
      if (this.isDue()) this.start();
      else this.onChange({ failure: null, retryAt: null });
    }, delay);
  }

  start(isAsked) {
    this.forgetPlan();
    if (!this.current) {
      const stopper = new AbortController();
      this.current = { stopper, outcome: this.attempt(stopper.signal, !isAsked && !this.hasPending()) };
    }
    return this.current.outcome;
  }

  async attempt(signal, isQuiet) {
    this.onChange({ failure: null, retryAt: null });
    const error = await this.backUp(signal, isQuiet).then(() => null, (failure) => failure);
    this.current = null;
    if (!error && !signal.aborted) this.owesLook = false;
    if (!error || signal.aborted || error.code === 'unauthorized') {
      // For what was edited, or became possible again, during the run.
      this.begin();
      return !error;
    }

    const delay = RETRY_DELAYS_MS[this.failures];
    this.failures += 1;
    if (delay) this.wait(delay);
    else this.forgetPlan();
    this.onChange({
      failure: failureKey(error), retryAt: this.timer && new Date(Date.now() + delay).toISOString(),
    });
    return false;
  }
}
