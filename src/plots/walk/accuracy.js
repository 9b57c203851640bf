// What is known of the accuracy of a sketch's corners, also of those that it took over from a stored farm.

const worstOf = (accuracies) => Math.max(0, ...accuracies.map((accuracyM) => accuracyM ?? 0)) || null;

/** The corners, with what `farm` recorded for each of its own that has not been measured or moved since. */
export const withStoredAccuracy = (corners, farm) => {
  if (!farm?.polygon) return corners;
  const stored = new Set(farm.polygon.map(String));
  const { weakCorners } = farm;
  const weak = new Map(weakCorners?.corners.map(({ point, accuracyM }) => [String(point), accuracyM]));
  return corners.map((corner) => {
    const key = String(corner.point);
    if (corner.accuracyM || !stored.has(key)) return corner;
    // Where nobody noted which corner was weak, any may be.
    if (!weakCorners) return { ...corner, accuracyM: farm.accuracyM, lowAccuracy: farm.lowAccuracy };
    return { ...corner, accuracyM: weak.get(key) ?? weakCorners.othersM, lowAccuracy: weak.has(key) };
  });
};

/** The inputs of checkPlot that say how well these corners were measured. */
export const accuracyOf = (sketched, farm) => {
  const corners = withStoredAccuracy(sketched, farm);
  const weak = corners.filter(({ lowAccuracy }) => lowAccuracy)
    .map(({ point, accuracyM }) => ({ point, accuracyM }));
  const othersM = worstOf(corners.map(({ lowAccuracy, accuracyM }) => (lowAccuracy ? null : accuracyM)));
  return {
    accuracyM: worstOf(corners.map(({ accuracyM }) => accuracyM)),
    lowAccuracy: weak.length > 0,
    weakCorners: weak.length > 0 ? { corners: weak, othersM } : null,
  };
};
