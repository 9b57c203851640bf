/** `code` is a key under `storage` in the locale files. */
export class StorageError extends Error {
  constructor(code, cause) {
    super(`Storage: ${code}`);
    this.name = 'StorageError';
    this.code = code;
    this.cause = cause;
  }
}
