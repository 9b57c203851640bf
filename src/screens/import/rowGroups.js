const rowsWith = (test) => ({ rows }) => rows.filter(test);
const withStatus = (wanted) => rowsWith(({ status }) => status === wanted);
const validWith = (wanted) => rowsWith(({ status, validation }) => status === 'valid' && validation === wanted);

/** The preview's counts, each with its mark and the rows that it stands for. */
export const ROW_GROUPS = {
  valid: { tone: 'ok', rowsOf: withStatus('valid'), showsAtZero: true },
  invalid: { tone: 'error', rowsOf: withStatus('invalid'), showsAtZero: true },
  duplicate: { tone: 'info', rowsOf: withStatus('duplicate'), showsAtZero: true },
  needFixing: { tone: 'error', rowsOf: validWith('error') },
  warned: { tone: 'warning', rowsOf: validWith('warning') },
  repaired: { tone: 'warning', rowsOf: rowsWith((row) => row.repairOf && row.farm?.repaired) },
  update: { tone: 'ok', rowsOf: withStatus('update') },
  newErrors: { tone: 'error', rowsOf: rowsWith((row) => row.createsError) },
  unchanged: { tone: 'info', rowsOf: withStatus('unchanged') },
  stays: { tone: 'warning', rowsOf: rowsWith((row) => row.stays?.length > 0) },
  elsewhere: { tone: 'warning', rowsOf: withStatus('elsewhere') },
  deleted: { tone: 'warning', rowsOf: withStatus('deleted') },
  skipped: {
    tone: 'info',
    rowsOf: ({ skipped }) => skipped.map(({ row, reason, text }) => ({
      row, status: 'skipped', name: text, findings: [{ code: 'line-skipped', variant: reason }],
    })),
  },
  absent: {
    tone: 'info',
    rowsOf: ({ absent }) => absent.map((farm) => ({
      status: 'absent', name: farm.farmerName, farm, findings: [],
    })),
  },
};

export const shownGroups = (counts) => (
  Object.keys(ROW_GROUPS).filter((group) => ROW_GROUPS[group].showsAtZero || counts[group] > 0)
);

export function groupOf({ status, validation, createsError }) {
  if (createsError) return 'newErrors';
  return (status === 'valid' && { error: 'needFixing', warning: 'warned' }[validation]) || status;
}
