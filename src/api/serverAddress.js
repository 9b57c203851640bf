// React Native's URL class does not parse hosts.
const ADDRESS = /^(?:(https?):\/\/)?([a-z\d][a-z\d.-]*|\[[\da-f:]+\])(:\d{1,5})?((?:\/[\w.~%-]*)*)$/i;
const LOOPBACK = /^(localhost|127(\.\d{1,3}){3}|\[::1\])$/;

/**
 * Reads an address as people type it. Plain HTTP is allowed only to this very device.
 * @returns {{url: string}|{problem: 'address-missing'|'address-invalid'|'address-insecure'}}
 */
export const readServerAddress = (text) => {
  if (!text?.trim()) return { problem: 'address-missing' };
  const match = text.trim().match(ADDRESS);
  if (!match) return { problem: 'address-invalid' };

  const [, typedScheme, typedHost, port = '', path] = match;
  const host = typedHost.toLowerCase();
  const isLoopback = LOOPBACK.test(host);
  const scheme = typedScheme?.toLowerCase() ?? (isLoopback ? 'http' : 'https');
  if (scheme === 'http' && !isLoopback) return { problem: 'address-insecure' };
  return { url: `${scheme}://${host}${port}${path.replace(/\/+$/, '')}` };
};
