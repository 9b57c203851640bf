/** `code` is the server's, or a key under `sync.failures` in the locale files. */
export class ApiError extends Error {
  constructor(code, message = code) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
  }
}
