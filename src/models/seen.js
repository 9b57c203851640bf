// What one version of a record knows of another, without trusting any clock. Each edit has an id, and a
// record's `editIds` lists, for each field, all the edits that led to its value. A field that lists none is
// as old as `changedAt.rest`: the record's first version, or the last that a program wrote whole.
// The server uses this too, on records of any shape.

export const isTime = (value) => (
  typeof value === 'string' && /^\d{4}-\d\d-\d\d/.test(value) && !Number.isNaN(Date.parse(value))
);

export const isAfter = (time, other) => Date.parse(time) > Date.parse(other);

export const editIdsOf = (record, name) => (
  Array.isArray(record.editIds?.[name]) ? record.editIds[name].filter((id) => typeof id === 'string') : []
);

export const editedNamesOf = (record) => Object.keys(record.editIds ?? {})
  .filter((name) => editIdsOf(record, name).length > 0);

export const restTimeOf = (record) => {
  const rest = record.changedAt?.rest;
  return isTime(rest) ? rest : record.updatedAt;
};

const hasSeenRest = (record, other) => Date.parse(restTimeOf(record)) >= Date.parse(restTimeOf(other));

/** Whether `record` was made in knowledge of the value that `other` has in this field. */
export const hasSeenField = (record, other, name) => {
  const theirs = editIdsOf(other, name);
  if (theirs.length === 0) return hasSeenRest(record, other);
  const ours = new Set(editIdsOf(record, name));
  return theirs.every((id) => ours.has(id));
};

export const hasMissedEdit = (record, other, name) => (
  editIdsOf(other, name).length > 0 && !hasSeenField(record, other, name)
);

/** Whether `record` can take the place of `other` with nothing lost. */
export const hasSeen = (record, other) => (
  hasSeenRest(record, other) && editedNamesOf(other).every((name) => hasSeenField(record, other, name))
);

/** The `changedAt` and `editIds` that follow `previous` once one edit has changed the named fields. */
export const traceOfEdit = (previous, names, editId, time) => {
  const changedAt = { ...previous.changedAt, rest: restTimeOf(previous) };
  const editIds = { ...previous.editIds };
  // An edit that changes no field must still be told from the version before it.
  (names.length > 0 ? names : ['other']).forEach((name) => {
    changedAt[name] = time;
    editIds[name] = [...editIdsOf(previous, name), editId];
  });
  return { changedAt, editIds };
};
