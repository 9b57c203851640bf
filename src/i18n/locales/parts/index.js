import * as desk from './desk';
import * as field from './field';
import * as lots from './lots';
import * as mend from './mend';
import * as read from './read';
import * as register from './register';
import * as shell from './shell';
import * as speed from './speed';
import * as sync from './sync';

const PARTS = [desk, field, lots, mend, read, register, shell, speed, sync];

const merged = (base, part) => Object.fromEntries(Object.keys({ ...base, ...part })
  .filter((key) => part[key] !== null)
  .map((key) => {
    if (typeof part[key] !== 'object') return [key, part[key] ?? base[key]];
    return [key, merged(typeof base[key] === 'object' ? base[key] : {}, part[key])];
  }));

/** A language with each area's new and changed words. Null takes a key out. */
export const withParts = (language, words) => PARTS.map((part) => part[language]).reduce(merged, words);
