export const en = {};

export const fr = {
  messages: {
    'not-cut-at-180': 'Le contour est trop étroit là où il traverse le 180e méridien pour y être coupé. Déplacez ou retirez les sommets de cette bande.',
    'eu-parts': 'Une déclaration accepte %{producers} producteurs par produit et %{megabytes} Mo : le fichier est découpé en parties numérotées. Déposez chaque partie dans sa propre déclaration.',
    'import-parts': 'Un import accepte %{rows} lignes et %{megabytes} Mo : le fichier est découpé en parties numérotées. Importez-les l’une après l’autre.',
  },
};
