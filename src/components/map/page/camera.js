const MARGIN = 32;
const CONTROLS_WIDTH = 58;
const CLOSEST_FIT = 18;

const inset = (covered, whole) => Math.min(Math.max(MARGIN, covered + MARGIN / 2), 0.4 * whole);

/** Decides what the map looks at, keeping clear of the controls and of what the app lays over it. */
export const createCamera = (map) => {
  const covered = { top: 0, bottom: 0, right: 0 };
  let region = null;
  let hasMovedOn = false;

  const padding = () => ({
    paddingTopLeft: [MARGIN, inset(covered.top, map.getSize().y)],
    paddingBottomRight: [inset(covered.right, map.getSize().x), inset(covered.bottom, map.getSize().y)],
  });

  const fit = () => {
    if (!region || map.getSize().y === 0) return;
    const [west, south, east, north] = region;
    const bounds = [[south, west], [north, east < west ? east + 360 : east]];
    map.fitBounds(bounds, { ...padding(), maxZoom: CLOSEST_FIT, animate: false });
    map.fire('fitted');
  };

  // Under another screen the page measures nothing, and no event tells when it is back. Frames resume then.
  let retry = null;
  const measure = () => {
    cancelAnimationFrame(retry);
    if (map.getContainer().clientHeight > 0) map.invalidateSize();
    else retry = requestAnimationFrame(measure);
  };
  window.addEventListener('resize', measure);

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
      measure();
      fit();
    },
    cover: ({ top, bottom }) => Object.assign(covered, { top, bottom }),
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
