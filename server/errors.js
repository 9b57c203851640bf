import { MAX_PUSH_BYTES, MAX_PUSH_RECORDS, MIN_PASSWORD_LENGTH } from './limits.js';

// code: [HTTP status, sentence]. Those without a status reach only the operator.
const CATALOGUE = {
  'bad-request': [400, (cause) => `The request is not valid: ${cause}`],
  'bad-record': [400, (cause) => `The record is not valid: ${cause}`],
  'clock-ahead': [400, () => 'The record is dated more than a day ahead. Check the date and time on the phone\'s clock.'],
  'weak-password': [400, () => `The password needs at least ${MIN_PASSWORD_LENGTH} characters.`],
  unauthorized: [401, () => 'Sign in again.'],
  'wrong-credentials': [401, () => 'The e-mail address or the password is wrong.'],
  'sign-up-closed': [403, () => 'Sign-up is closed. Ask the person who runs this server for an account.'],
  'quota-exceeded': [403, (megabytes) => `This account is full: it may store ${megabytes} MB. Delete old lots or sites, or ask the person who runs this server for more room.`],
  'not-found': [404, () => 'There is nothing at this address.'],
  'email-taken': [409, () => 'An account with this e-mail address exists already.'],
  'changed-since': [409, () => 'The stored record has edits that this one has not seen. Merge the two and send the result.'],
  'pieces-missing': [409, () => 'The lot names pieces that are not stored. Send them first.'],
  'rolled-back': [409, () => 'The database has been put back to a time before this mark. Pull everything again.'],
  'send-again': [413, () => 'The push touches too much stored data. Send this record again.'],
  'body-too-large': [413, () => `The request is too large. A push holds at most ${MAX_PUSH_RECORDS} records and ${MAX_PUSH_BYTES / 2 ** 20} MB.`],
  'too-many-attempts': [429, (minutes) => `Too many attempts. Try again in ${minutes} min.`],
  'server-fault': [500, () => 'The server failed. Try again later.'],

  'app-missing': [null, (folder) => `The browser app is not in ${folder}. Build it with "npm run build".`],
  'bad-certificate': [null, (cause) => `The certificate and key cannot be used: ${cause}`],
  'bad-tiles': [null, (file, cause) => `${file} is not a raster MBTiles file: ${cause}`],
  'cannot-listen': [null, (address, cause) => `Cannot listen on ${address}: ${cause}`],
  'database-newer': [null, (place) => `The database (${place}) was written by a newer FarmTrace. Update FarmTrace.`],
  'database-unusable': [null, (place, cause) => `Cannot open the database (${place}): ${cause}`],
  'port-in-use': [null, (port) => `Port ${port} is in use. Stop the program that holds it, or choose another with --port. (A browser keeps its farms per address, so another port starts empty.)`],
  'tls-required': [null, (host) => `Other machines can reach ${host}, so traffic must be encrypted. Give --cert and --key, or --behind-proxy if a proxy in front ends TLS.`],
  'unknown-user': [null, (email) => `There is no account for ${email}.`],
};

/** An expected failure, with a sentence fit to show. */
export class ServerProblem extends Error {
  constructor(code, ...details) {
    const [status, sentence] = CATALOGUE[code];
    super(sentence(...details));
    Object.assign(this, { name: 'ServerProblem', code, status });
  }

  toJSON() {
    return { code: this.code, message: this.message };
  }
}
