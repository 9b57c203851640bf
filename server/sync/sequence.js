// A record's sequence number is its time of receipt in microseconds, raised where needed so that
// it always grows. So it answers `since` too, and phones' cursors stay good after the database
// is put back from a backup: a plain counter would hand out numbers that they have passed.
export const sequenceAt = (milliseconds) => milliseconds * 1000;

export const nextSequence = (last) => Math.max(last + 1, sequenceAt(Date.now()));
