// The second half of a double tap lands on whatever the first half brought up: a sheet's button, the
// next screen's, a map. So a tap that follows another at once, in the same place, is not a tap.
const DOUBLE_TAP_MS = 500;
export const REACH = 24;

const listeners = new Set();
let last = null;
let fresh = null;
let timer;

/** The last tap, for as long as a second half may follow it. */
export const freshTap = () => fresh;

export const onTap = (listener) => {
  listeners.add(listener);
  return () => listeners.delete(listener);
};

/** Where and when the finger was lifted. A keyboard or a screen reader presses with no place: null. */
export const tapOf = (event) => {
  const {
    pageX, pageY, timestamp, timeStamp,
  } = event?.nativeEvent ?? {};
  return pageX ? { x: pageX, y: pageY, at: timestamp ?? timeStamp } : null;
};

export const isSecondHalf = ({ x, y, at }) => last !== null
  && Math.abs(at - last.at) < DOUBLE_TAP_MS && Math.abs(x - last.x) < REACH && Math.abs(y - last.y) < REACH;

const setFresh = (tap) => {
  fresh = tap;
  listeners.forEach((listener) => listener());
};

export const noteTap = (tap) => {
  last = tap;
  setFresh(tap);
  clearTimeout(timer);
  timer = setTimeout(setFresh, DOUBLE_TAP_MS, null);
};
