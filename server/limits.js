export const MAX_PUSH_BYTES = 8 * 1024 * 1024;
export const MAX_PUSH_RECORDS = 1000;
// Four times a boundary with the most vertices that the app allows.
export const MAX_RECORD_BYTES = 512 * 1024;
export const MAX_CLOCK_LEAD_MS = 24 * 60 * 60 * 1000;

export const MAX_PAGE_RECORDS = 1000;
export const MAX_PAGE_BYTES = 2 * 1024 * 1024;

export const MIN_PASSWORD_LENGTH = 8;
