const CODES = {
  // The form cannot save it, and an import skips the row.
  refused: [
    'name-missing', 'name-too-long', 'text-too-long', 'position-missing', 'position-unreadable',
    'out-of-range', 'null-island', 'size-missing', 'size-invalid', 'unit-unknown', 'number-ambiguous',
    'date-ambiguous', 'too-few-vertices', 'zero-area', 'too-many-vertices', 'self-intersection',
    'multi-part', 'has-hole', 'geometry-type', 'row-unreadable', 'id-repeated', 'duplicate',
  ],
  // Stored so that someone can mend it, and kept out of the EU file.
  error: ['polygon-required', 'area-too-small'],
  warning: [
    'size-mismatch', 'tiny-plot', 'spike', 'low-accuracy', 'low-precision', 'commodity-missing',
    'overlap', 'same-place', 'far-from-site', 'date-unreadable', 'country-unknown',
  ],
};

const LEVELS = new Map(Object.entries(CODES).flatMap(([level, codes]) => codes.map((code) => [code, level])));

/** @returns {'refused'|'error'|'warning'} */
export const levelOf = (code) => LEVELS.get(code) ?? 'warning';

export const isRefusal = (finding) => levelOf(finding.code) === 'refused';

/** @returns {'ok'|'warning'|'error'} */
export function validationOf(findings) {
  if (findings.length === 0) return 'ok';
  return findings.every((finding) => levelOf(finding.code) === 'warning') ? 'warning' : 'error';
}

export const hasFinding = (farm, code) => farm.findings.some((finding) => finding.code === code);
