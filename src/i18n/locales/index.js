// One line for each language, under its ISO 639-1 code.
export { default as en } from './en';
export { default as fr } from './fr';
