const MAX_DEPTH = 100;

/** Whether some JSON is nested so deeply that writing or comparing it might overflow the stack. */
export const isTooDeep = (value, room = MAX_DEPTH) => {
  if (typeof value !== 'object' || value === null) return false;
  const items = Array.isArray(value) ? value : Object.values(value);
  return room === 0 || items.some((item) => isTooDeep(item, room - 1));
};
