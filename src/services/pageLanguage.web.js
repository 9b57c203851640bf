/** Lets screen readers pronounce the page in its own language. */
export const declareLanguage = (language) => {
  document.documentElement.lang = language;
};
