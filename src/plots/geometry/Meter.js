/** Counts the work of comparing boundaries, in pairs of sides, so that it can be given a limit. */
export class Meter {
  work = 0;

  add(work) {
    this.work += work;
  }
}
