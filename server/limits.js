export const MAX_PUSH_BYTES = 8 * 1024 * 1024;
export const MAX_PUSH_RECORDS = 1000;
// Four times a boundary with the most vertices that the app allows.
export const MAX_RECORD_BYTES = 512 * 1024;
// Of the stored records that one push is compared with.
export const MAX_PUSH_READ_BYTES = 2 * MAX_PUSH_BYTES;

export const MAX_PAGE_RECORDS = 1000;
export const MAX_PAGE_BYTES = 2 * 1024 * 1024;

// For each account. A device that has missed more pushes than this compares everything once.
export const MAX_MARKS = 10000;

// About 600,000 farms of 30 corners.
export const DEFAULT_QUOTA_MB = 1000;
// What a row takes besides its body, so that tiny records count too.
export const ROW_BYTES = 200;

export const MIN_PASSWORD_LENGTH = 8;
