import { AbortError } from '../../../api/AbortError';
import { entriesFor } from './values';

const STAGE_LENGTH = 500000;
const STAGE_KEYS = 100;

/** The writes of one commit. New keys may land early, since nothing points to them until `finish`. */
export class Batch {
  constructor(values, signal) {
    this.values = values;
    this.signal = signal;
    this.waiting = [];
    this.waitingLength = 0;
    this.superseded = [];
  }

  async add(key, json) {
    if (this.waitingLength > STAGE_LENGTH || this.waiting.length > STAGE_KEYS) await this.flush();
    this.waiting.push(...entriesFor(key, json));
    this.waitingLength += json.length;
  }

  supersede(key) {
    this.superseded.push(key);
  }

  async flush() {
    if (this.signal?.aborted) throw new AbortError();
    if (this.waiting.length > 0) await this.values.write(this.waiting);
    this.waiting = [];
    this.waitingLength = 0;
  }

  /** Writes the entries that make the commit count. What cannot be removed now is swept at launch. */
  async finish(entries) {
    this.waiting.push(...entries);
    await this.flush();
    await this.values.remove(this.superseded).catch(() => {});
  }
}
