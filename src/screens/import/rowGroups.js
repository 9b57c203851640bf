const withStatus = (wanted) => ({ status }) => status === wanted;
const validWith = (wanted) => ({ status, validation }) => status === 'valid' && validation === wanted;

/** The preview's counts, each with its mark and the rows that it stands for. */
export const ROW_GROUPS = {
  valid: { tone: 'ok', has: withStatus('valid') },
  needFixing: { tone: 'error', has: validWith('error') },
  warned: { tone: 'warning', has: validWith('warning') },
  invalid: { tone: 'error', has: withStatus('invalid') },
  duplicate: { tone: 'info', has: withStatus('duplicate') },
  unchanged: { tone: 'info', has: withStatus('unchanged') },
  update: { tone: 'info', has: withStatus('update') },
};

export const groupOf = (row) => ['needFixing', 'warned'].find((group) => ROW_GROUPS[group].has(row)) ?? row.status;
