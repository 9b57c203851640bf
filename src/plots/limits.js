export const MAX_FILE_BYTES = 10 * 1024 * 1024;
export const MAX_ROWS = 20000;
export const MAX_COLUMNS = 16384;
export const MAX_OWN_COLUMNS = 200;
export const MAX_VERTICES = 5000;
export const MAX_NAME_LENGTH = 120;
export const MAX_TEXT_LENGTH = 1000;
// Of a shape that is kept though it cannot be used. The farm must still fit a record on the server.
export const MAX_UNREAD_LENGTH = 200000;
// Larger than any farm, and well short of a boundary drawn on a map of the world.
export const MAX_PLOT_HA = 500000;

/** A fix that is worse is weak, unless the user has set another gate. */
export const ACCURACY_GATE_M = 30;

export const EU_MAX_PRODUCERS = 1000;
export const EU_MAX_BYTES = 25 * 1000 * 1000;
