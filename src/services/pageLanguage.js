/** Phones take the language of speech from the system; only a browser needs telling. */
export const declareLanguage = () => {};
