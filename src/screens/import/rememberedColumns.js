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
export const recallColumns = (records, table) => records.readNote(keyOf(table)).catch(() => null);

// Forgetting the choices costs only a second visit to the step, so a failure does not stop the import.
export const rememberColumns = (records, table, matching) => records.writeNote(keyOf(table), matching)
  .catch(() => {});
