/** Text as it is compared in a search: without case or accents. */
export const foldForSearch = (text) => text.normalize('NFD').replace(/[\u0300-\u036f]/g, '').toLowerCase().trim();
