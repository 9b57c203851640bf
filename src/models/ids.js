import { customAlphabet } from 'nanoid';

/** What the app and the server take for a record's id, whichever program made it. */
export const ID_PATTERN = /^[\w-]{1,64}$/;

export const isId = (value) => typeof value === 'string' && ID_PATTERN.test(value);

const UUID_DIGITS = 32;
const randomHex = customAlphabet('0123456789abcdef');

// Random bytes cost a native call on a phone, so they are drawn for many ids at once. nanoid asks for
// 128 times as many, and the most that one call gives is 65,536.
let pool = '';
const takeDigits = (count) => {
  if (pool.length < count) pool = randomHex(UUID_DIGITS * 15);
  const digits = pool.slice(0, count);
  pool = pool.slice(count);
  return digits;
};

/** A version 4 UUID. */
export const newId = () => {
  const hex = takeDigits(UUID_DIGITS);
  const variant = '89ab'[parseInt(hex[16], 16) % 4];
  return [
    hex.slice(0, 8), hex.slice(8, 12), `4${hex.slice(13, 16)}`, `${variant}${hex.slice(17, 20)}`, hex.slice(20),
  ].join('-');
};

/** A short name for a stored value, which need only differ from the others of its site. */
export const newKeySuffix = () => takeDigits(12);
