const GROUPED = {
  '.': /^[-+]?[1-9]\d{0,2}(?:(?:,\d{3})+|(?:,\d{2})+,\d{3}|(?:[ ']\d{3})+)(?:\.\d*)?$/,
  ',': /^[-+]?[1-9]\d{0,2}(?:(?:\.\d{3})+|(?:[ ']\d{3})+)(?:,\d*)?$/,
};
const TYPOGRAPHIC = /[\u2010-\u2015\u2212‘’]/;
const MAX_NUMBER_LENGTH = 60;
const BASE_LETTERS = 'xXoObB';

/** Full-width digits, typographic signs and unusual spaces as their plain forms. */
export function plainDigits(text) {
  const plain = text.normalize('NFKC').trim();
  return TYPOGRAPHIC.test(plain) ? plain.replace(/[\u2010-\u2015\u2212]/g, '-').replace(/[‘’]/g, "'") : plain;
}

/** The number in text that a program wrote, else NaN. Regular expressions are slow on Hermes. */
export function readPlainNumber(text) {
  const number = Number(text);
  // Number() also takes blanks, "Infinity", and hexadecimal, octal or binary after "0x", "0o" or "0b".
  const isOtherBase = text[0] === '0' && BASE_LETTERS.includes(text[1]);
  return text !== '' && Number.isFinite(number) && !isOtherBase ? number : NaN;
}

/** A number without thousands separators, with a decimal point or comma, else NaN. */
export function readDecimal(text) {
  const plain = readPlainNumber(text);
  if (!Number.isNaN(plain) || text.length >= MAX_NUMBER_LENGTH) return plain;
  return readPlainNumber(plainDigits(text).replace(',', '.'));
}

function readWithMark(text, mark) {
  const otherMark = mark === '.' ? ',' : '.';
  if (GROUPED[mark].test(text)) return Number(text.split(otherMark).join('').replace(/[ ']/g, '').replace(',', '.'));
  return text.includes(otherMark) ? NaN : readDecimal(text);
}

/**
 * What text means if the decimal mark is a point, and if it is a comma: NaN where it cannot be.
 * "1,5" has one reading, "1,234" has two, and "12" has the same one twice.
 * @returns {{point: number, comma: number}}
 */
export function readingsOf(text) {
  const tidy = plainDigits(text);
  if (tidy.length >= MAX_NUMBER_LENGTH) return { point: NaN, comma: NaN };
  return { point: readWithMark(tidy, '.'), comma: readWithMark(tidy, ',') };
}
