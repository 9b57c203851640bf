export const MAX_FILE_BYTES = 10 * 1024 * 1024;
export const MAX_ROWS = 20000;
export const MAX_COLUMNS = 16384;
export const MAX_VERTICES = 5000;
export const MAX_NAME_LENGTH = 120;
export const MAX_TEXT_LENGTH = 1000;

export const EU_MAX_PRODUCERS = 1000;
export const EU_MAX_BYTES = 25 * 1000 * 1000;
