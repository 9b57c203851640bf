import { useRef, useState } from 'react';

/**
 * The table's open farm, and the ways to move from it. It remembers the order in which it was opened, so
 * that "next" still means the farm beneath after a mend has moved this one or taken it out of the list.
 */
const useCursor = (listing, selection) => {
  const [last, setLast] = useState(null);
  const place = listing && last?.criteria === listing.criteria ? last : null;
  // Where a range starts, and what was ticked before it.
  const range = useRef(null);

  const moveTo = (id) => setLast({
    id, criteria: listing.criteria, order: listing.ids, index: listing.indexOf.get(id) ?? -1,
  });
  const open = (id) => {
    range.current = null;
    moveTo(id);
  };

  /** Looks at another farm, such as the other half of an overlap, without losing the place. */
  const visit = (id) => (place ? setLast({ ...place, id }) : open(id));

  /** The listed farm `by` rows on, or the last before the end. */
  const neighbour = (by) => {
    const { order = listing?.ids ?? [], index = -1 } = place ?? {};
    let [found, left] = [undefined, Math.abs(by)];
    for (let at = by > 0 ? index + 1 : index; left > 0 && order[at] !== undefined; at += Math.sign(by)) {
      if (order[at] !== place?.id && listing.indexOf.has(order[at])) [found, left] = [order[at], left - 1];
    }
    return found;
  };

  const extendTo = (id) => {
    if (!place || !selection.ids) range.current = null;
    range.current ??= { from: place?.id, before: [...selection.ids ?? []] };
    const to = listing.indexOf.get(id);
    const from = listing.indexOf.get(range.current.from) ?? to;
    range.current.from = listing.ids[from];
    selection.set(range.current.before.concat(listing.ids.slice(Math.min(from, to), Math.max(from, to) + 1)));
    moveTo(id);
  };

  const tick = (id) => {
    if (selection.ids?.size === 1 && selection.ids.has(id)) selection.end();
    else selection.toggle({ id });
    open(id);
  };

  return {
    place, open, visit, neighbour, extendTo, tick, close: () => setLast(null),
  };
};

export default useCursor;
