import { describe } from './messages.js';

/** A file that cannot be used at all. It is described and translated like a finding. */
export class FileProblem extends Error {
  constructor(code, { variant, params } = {}) {
    super(describe({ code, variant, params }));
    this.name = 'FileProblem';
    this.code = code;
    this.variant = variant;
    this.params = params;
  }
}
