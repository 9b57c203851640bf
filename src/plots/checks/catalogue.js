/** Raise it when a check changes: stored farms are then checked again as they load. */
export const RULES_VERSION = 2;

const CODES = {
  // The form cannot save it, and an import skips the row.
  refused: [
    'name-missing', 'name-too-long', 'text-too-long', 'order-ambiguous', 'row-unreadable', 'id-repeated',
    'id-conflict', 'duplicate', 'farm-deleted', 'other-site',
  ],
  // The same, unless the user keeps such rows as plots that are still to be mapped or measured.
  keepable: [
    'position-missing', 'position-unreadable', 'out-of-range', 'null-island', 'size-missing', 'size-invalid',
    'unit-unknown', 'number-ambiguous', 'too-few-vertices', 'zero-area', 'too-many-vertices',
    'self-intersection', 'multi-part', 'has-hole', 'geometry-type',
  ],
  // Stored so that someone can mend it, and kept out of the EU file.
  error: ['polygon-required', 'area-too-small', 'area-too-large', 'not-cut-at-180', 'country-unknown', 'held-back'],
  warning: [
    'size-mismatch', 'tiny-plot', 'spike', 'low-accuracy', 'low-precision', 'side-not-walked', 'repaired',
    'commodity-missing', 'commodity-not-covered', 'overlap', 'same-place', 'far-from-site', 'date-unreadable',
    'date-ambiguous', 'accepted-unreadable', 'not-compared',
  ],
};

const KINDS = new Map(Object.entries(CODES)
  .flatMap(([kind, codes]) => codes.map((code) => [code, kind])));

export const isKeepable = (finding) => KINDS.get(finding.code) === 'keepable';

/** @returns {'refused'|'error'|'warning'} A stored farm's refusal counts as an error. */
export function levelOf(code) {
  const kind = KINDS.get(code) ?? 'warning';
  return kind === 'keepable' ? 'refused' : kind;
}

export const isRefusal = (finding) => levelOf(finding.code) === 'refused';

/** EU files are uploaded per commodity, so two of the warnings keep a plot out as an error does. */
export const keepsOutOfEuFile = ({ code }) => (
  levelOf(code) !== 'warning' || code === 'commodity-missing' || code === 'commodity-not-covered'
);

/** @returns {'ok'|'warning'|'error'} */
export function validationOf(findings) {
  if (findings.length === 0) return 'ok';
  return findings.every((finding) => levelOf(finding.code) === 'warning') ? 'warning' : 'error';
}

export const hasFinding = (farm, code) => farm.findings.some((finding) => finding.code === code);
