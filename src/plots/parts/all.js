import desk from './desk.js';
import field from './field.js';
import lots from './lots.js';
import mend from './mend.js';
import read from './read.js';
import register from './register.js';
import shell from './shell.js';
import speed from './speed.js';
import sync from './sync.js';

export const PARTS = [desk, field, lots, mend, read, register, shell, speed, sync];
