import * as desk from './desk.js';
import * as field from './field.js';
import * as lots from './lots.js';
import * as mend from './mend.js';
import * as read from './read.js';
import * as register from './register.js';
import * as shell from './shell.js';
import * as speed from './speed.js';
import * as sync from './sync.js';

const PARTS = [desk, field, lots, mend, read, register, shell, speed, sync];

const merged = (base, part) => Object.fromEntries(Object.keys({ ...base, ...part })
  .filter((key) => part[key] !== null)
  .map((key) => {
    if (typeof part[key] !== 'object') return [key, part[key] ?? base[key]];
    return [key, merged(typeof base[key] === 'object' ? base[key] : {}, part[key])];
  }));

/** A language with each area's new and changed words. Null takes a key out. */
export const withParts = (language, words) => PARTS.map((part) => part[language]).reduce(merged, words);
