// In UTF-8 these stay well under the 255 bytes that file systems allow.
const MAX_LENGTH = 48;
// Letters, digits and the marks of all scripts; not the symbols, controls and direction marks between them.
const UNSAFE = /[^a-z0-9\u00c0-\u00d6\u00d8-\u00f6\u00f8-\u061b\u061d-\u1fff\u3040-\ud7a3]+/g;

/** A name as part of a file name, safe on every system and in e-mail: "Béyo / Nord" is "beyo-nord". */
export function safeFileName(text) {
  const plain = text.normalize('NFKD').replace(/[\u0300-\u036f]/g, '').normalize('NFC').toLowerCase();
  const name = plain.replace(UNSAFE, '-').replace(/^-/, '').slice(0, MAX_LENGTH).replace(/-$/, '');
  return name || 'unnamed';
}

/** The user's own calendar day, as yyyymmdd. */
export function dayStamp(date) {
  const day = new Date(date);
  return String(day.getFullYear() * 10000 + (day.getMonth() + 1) * 100 + day.getDate());
}
