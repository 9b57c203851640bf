// A lot is a small record of any fields, with `texts` and `revisions`. A long text lies outside it, in pieces
// that never change, and the lot holds its ref: `{ id, pieces, length }`.

// Even with every character escaped, a piece fits a record on the server.
export const PIECE_LENGTH = 64000;
export const MAX_PIECES = 10000;
export const MAX_LOT_BYTES = 400000;

const NOT_FIELDS = new Set([
  'id', 'createdAt', 'updatedAt', 'deleted', 'syncState', 'unsent', 'changedAt', 'editIds', 'kept', 'texts',
  'revisions',
]);

const plainField = (name) => ({
  name, valueOf: (lot) => lot[name] ?? null, set: (lot, value) => ({ ...lot, [name]: value }),
});

const textField = (text) => ({
  name: `text:${text}`,
  valueOf: (lot) => lot.texts?.[text] ?? null,
  set: (lot, ref) => ({
    ...lot,
    texts: Object.fromEntries(Object.entries({ ...lot.texts, [text]: ref }).filter(([, each]) => each)),
  }),
});

// Each revision is a field of its own, so that those of two devices never compete.
const revisionField = (id) => ({
  name: `revision:${id}`,
  valueOf: (lot) => lot.revisions?.find((revision) => revision.id === id) ?? null,
  set: (lot, revision) => ({
    ...lot,
    revisions: [...lot.revisions.filter((each) => each.id !== id), revision]
      .filter(Boolean)
      .sort((one, other) => Date.parse(one.createdAt) - Date.parse(other.createdAt)),
  }),
});

export const lotFieldNamed = (name) => {
  const [, kind, key] = /^(?:(text|revision):)?(.*)$/s.exec(name);
  if (kind) return (kind === 'text' ? textField : revisionField)(key);
  return NOT_FIELDS.has(name) ? undefined : plainField(name);
};

const revisionIdsOf = ({ revisions = [] }) => revisions.map(({ id }) => id);

export const lotFieldsOf = (lot, other) => [
  ...Object.keys({ ...lot, ...other }).filter((key) => !NOT_FIELDS.has(key)).map(plainField),
  ...Object.keys({ ...lot.texts, ...other.texts }).map(textField),
  ...[...new Set([...revisionIdsOf(lot), ...revisionIdsOf(other)])].map(revisionField),
];

export const withLotValues = (lot, values) => (
  values.reduce((next, [field, value]) => field.set(next, value), lot)
);

export const isTextRef = (ref) => typeof ref?.id === 'string' && /^[\w-]{1,40}$/.test(ref.id)
  && Number.isInteger(ref.pieces) && ref.pieces >= 0 && ref.pieces <= MAX_PIECES;

export const pieceIdsOfText = ({ id, pieces }) => Array.from({ length: pieces }, (_, index) => `${id}-${index}`);

const listOf = (value) => (Array.isArray(value) ? value : []);

/** Every text that a lot needs, whoever wrote it: those of its revisions and kept values too. */
export const textRefsOf = (lot) => [...new Map([
  ...[lot, ...listOf(lot.revisions)].flatMap((holder) => Object.values(holder?.texts ?? {})),
  ...listOf(lot.kept).map((entry) => entry?.value),
].filter(isTextRef).map((ref) => [ref.id, ref])).values()];

export const pieceIdsOf = (lot) => textRefsOf(lot).flatMap(pieceIdsOfText);
