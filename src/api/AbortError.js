/** Work was cancelled through its signal. React Native has no DOMException to say so. */
export class AbortError extends Error {
  constructor() {
    super('Cancelled');
    this.name = 'AbortError';
  }
}
