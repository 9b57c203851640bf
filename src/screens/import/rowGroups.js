const needsFixing = ({ status, validation }) => status === 'valid' && validation !== 'ok';
const withStatus = (wanted) => ({ status }) => status === wanted;

/** The preview's counts, each with its mark and the rows that it stands for. */
export const ROW_GROUPS = {
  valid: { tone: 'ok', has: withStatus('valid') },
  needFixing: { tone: 'warning', has: needsFixing },
  invalid: { tone: 'error', has: withStatus('invalid') },
  duplicate: { tone: 'info', has: withStatus('duplicate') },
  update: { tone: 'info', has: withStatus('update') },
};

export const groupOf = (row) => (needsFixing(row) ? 'needFixing' : row.status);
