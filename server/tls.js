import { readFileSync } from 'node:fs';
import { isIPv4 } from 'node:net';
import { createSecureContext } from 'node:tls';

import { ServerProblem } from './errors.js';

export const isLoopback = (host) => host === 'localhost' || host === '::1' || (isIPv4(host) && host.startsWith('127.'));

const readCertificate = (certFile, keyFile) => {
  if (!certFile || !keyFile) throw new ServerProblem('bad-certificate', 'give both --cert and --key');
  try {
    const pair = { cert: readFileSync(certFile), key: readFileSync(keyFile) };
    createSecureContext(pair);
    return pair;
  } catch (error) {
    throw new ServerProblem('bad-certificate', `${error.reason ?? error.message}. Both must be PEM files, of one pair.`);
  }
};

/** The options for an HTTPS server, or null where plain HTTP is safe. */
export const httpsOptions = ({
  host, certFile, keyFile, behindProxy,
}) => {
  if (certFile || keyFile) return readCertificate(certFile, keyFile);
  if (!isLoopback(host) && !behindProxy) throw new ServerProblem('tls-required', host);
  return null;
};
