import { WORD_CHOICES } from './questions/WordsQuestion';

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

const answersKey = (siteId) => `import-answers/${siteId}`;

const readAnswers = async (records, siteId) => (
  await records.readNote(answersKey(siteId)).catch(() => null) ?? {}
);

/** What the site's earlier imports said that words mean, and the columns of this table that they left out. */
export const recallAnswers = async (records, siteId, { headers }) => {
  const { droppedHeaders = [], ...words } = await readAnswers(records, siteId);
  const droppedColumns = headers.flatMap(
    (header, column) => (droppedHeaders.includes(header) ? [column] : []),
  );
  return { ...words, droppedColumns };
};

/** So that next season's "Kaffee" is still coffee, and an unticked column of national IDs stays out. */
export const rememberAnswers = async (records, siteId, { headers }, choices) => {
  const { droppedHeaders = [] } = await readAnswers(records, siteId);
  await records.writeNote(answersKey(siteId), {
    ...Object.fromEntries(WORD_CHOICES.map((name) => [name, choices[name]])),
    droppedHeaders: [
      ...droppedHeaders.filter((header) => !headers.includes(header)),
      ...choices.droppedColumns.map((column) => headers[column]),
    ],
  }).catch(() => {});
};
