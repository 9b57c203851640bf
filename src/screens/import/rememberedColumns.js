// A survey can have thousands of headers, so the key is a digest of them.
const keyOf = ({ headers }) => {
  const text = JSON.stringify(headers);
  let digest = 0;
  for (let index = 0; index < text.length; index += 1) {
    digest = (digest * 131 + text.charCodeAt(index)) % 68719476731;
  }
  return `columns/${text.length}-${digest}`;
};

/** The `{ columns, numberPlots }` chosen for the last file with these headers, or null. */
export const recallColumns = async (records, table, matched) => {
  const note = await records.readNote(keyOf(table)).catch(() => null);
  if (!note) return null;
  // Release 0.1.0 had no plot IDs to ask about. Later notes name the field even where no column holds it.
  const isFree = !('plot_id' in note.columns) && !Object.values(note.columns).includes(matched.plot_id);
  const columns = Object.entries({ ...note.columns, ...(isFree && { plot_id: matched.plot_id }) });
  return { ...note, columns: Object.fromEntries(columns.filter(([, column]) => Number.isInteger(column))) };
};

// Forgetting the choices costs only a second visit to the step, so a failure does not stop the import.
export const rememberColumns = (records, table, { columns, numberPlots }) => (
  records.writeNote(keyOf(table), { columns: { plot_id: null, ...columns }, numberPlots }).catch(() => {})
);
