const MARGIN = 32;
const CONTROLS_WIDTH = 64;
const CLOSEST_FIT = 18;

/** Decides what the map looks at, keeping clear of the controls and of what the app lays over its top. */
export const createCamera = (map) => {
  const covered = { top: 0, right: 0 };
  let region = null;
  let hasMovedOn = false;

  const padding = () => ({
    paddingTopLeft: [MARGIN, Math.min(covered.top + MARGIN, map.getSize().y / 2)],
    paddingBottomRight: [Math.max(MARGIN, covered.right), MARGIN],
  });

  const fit = () => {
    if (!region || map.getSize().y === 0) return;
    const [west, south, east, north] = region;
    const bounds = [[south, west], [north, east < west ? east + 360 : east]];
    map.fitBounds(bounds, { ...padding(), maxZoom: CLOSEST_FIT, animate: false });
    map.fire('fitted');
  };

  ['mousedown', 'touchstart', 'wheel', 'keydown'].forEach((name) => {
    document.addEventListener(name, () => {
      hasMovedOn = true;
    }, { capture: true, passive: true });
  });
  // The frame often gets its size only after the first region has arrived.
  map.on('resize', () => hasMovedOn || fit());

  return {
    show: (next) => {
      region = next;
      hasMovedOn = false;
      map.invalidateSize();
      fit();
    },
    coverTop: (pixels) => {
      covered.top = pixels;
    },
    makeRoomForControls: () => {
      covered.right = CONTROLS_WIDTH;
    },
    keepInView: (place) => {
      const before = map.getCenter();
      map.panInside(place, { ...padding(), animate: false });
      hasMovedOn ||= !before.equals(map.getCenter());
    },
  };
};
