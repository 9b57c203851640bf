const EXPLAINED = new Set([
  'address-missing', 'address-invalid', 'address-insecure', 'unreachable', 'server-failed', 'bad-reply',
  'wrong-credentials', 'email-taken', 'sign-up-closed', 'weak-password', 'unauthorized',
  'bad-record', 'clock-ahead', 'quota-exceeded', 'server-outdated', 'rolled-back', 'pieces-missing',
]);

/** The key of the sentence that explains why a sign-in, backup or restore failed. */
export const failureKey = ({ name, code }) => {
  if (name === 'StorageError') return `storage.${code}`;
  if (name === 'AbortError') return 'sync.failures.interrupted';
  return `sync.failures.${EXPLAINED.has(code) ? code : 'other'}`;
};
