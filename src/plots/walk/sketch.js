// A boundary in the making, with its history. A corner is `{ point }`; one from the GPS adds `accuracyM`,
// and `lowAccuracy` or `walked` where they apply. `acceptedAt` is set by Save and cleared by any step.

/** Starts from a stored ring, or from nothing. */
export const sketchOf = (ring) => ({
  corners: ring ? ring.slice(0, -1).map((point) => ({ point })) : [],
  closed: Boolean(ring),
  past: [],
  future: [],
  acceptedAt: null,
});

export const pointsOf = (corners) => corners.map(({ point }) => point);

export const isEdited = (sketch) => Boolean(sketch) && sketch.past.length > 0;

// The history holds the splices that reverse each step, not copies: it is stored at every corner.
const perform = (sketch, {
  at = 0, remove = 0, insert = [], closed = sketch.closed,
}) => ({
  shape: {
    corners: [...sketch.corners.slice(0, at), ...insert, ...sketch.corners.slice(at + remove)],
    closed,
    acceptedAt: null,
  },
  reverse: {
    at, remove: insert.length, insert: sketch.corners.slice(at, at + remove), closed: sketch.closed,
  },
});

/** One step that can be undone: replaces `remove` corners from `at` with `insert`, and may set `closed`. */
export const takeStep = (sketch, step) => {
  const { shape, reverse } = perform(sketch, step);
  return { ...shape, past: [...sketch.past, reverse], future: [] };
};

export const undo = (sketch) => {
  if (sketch.past.length === 0) return sketch;
  const { shape, reverse } = perform(sketch, sketch.past[sketch.past.length - 1]);
  return { ...shape, past: sketch.past.slice(0, -1), future: [...sketch.future, reverse] };
};

export const redo = (sketch) => {
  if (sketch.future.length === 0) return sketch;
  const { shape, reverse } = perform(sketch, sketch.future[sketch.future.length - 1]);
  return { ...shape, past: [...sketch.past, reverse], future: sketch.future.slice(0, -1) };
};
