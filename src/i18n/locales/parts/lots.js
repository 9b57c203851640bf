export const en = {
  export: {
    parts: null,
    euParts: null,
    memberIds: 'Member IDs in place of names',
    memberIdsHint: 'The buyer sees no farmer’s name. A farm without a member ID is named by its plot.',
    semicolons: 'Semicolons and decimal commas',
    semicolonsHint: 'For a spreadsheet set to French, Spanish, Portuguese or Indonesian.',
    ownColumns: 'Your own columns',
    ownColumnsHint: 'They may hold personal data, so only those that you tick go into the file.',
  },
};

export const fr = {
  export: {
    parts: null,
    euParts: null,
    memberIds: 'N° de membre à la place des noms',
    memberIdsHint: 'L’acheteur ne voit aucun nom de producteur. Sans n° de membre, c’est le code de la parcelle qui figure.',
    semicolons: 'Points-virgules et virgules décimales',
    semicolonsHint: 'Pour un tableur réglé en français, espagnol, portugais ou indonésien.',
    ownColumns: 'Vos propres colonnes',
    ownColumnsHint: 'Elles peuvent contenir des données personnelles : seules celles que vous cochez vont dans le fichier.',
  },
  messages: {
    'not-cut-at-180': 'Le contour est trop étroit là où il traverse le 180e méridien pour y être coupé. Déplacez ou retirez les sommets de cette bande.',
    'eu-parts': 'Une déclaration accepte %{producers} producteurs par produit et %{megabytes} Mo : le fichier est découpé en parties numérotées. Déposez chaque partie dans sa propre déclaration.',
    'import-parts': 'Un import accepte %{rows} lignes et %{megabytes} Mo : le fichier est découpé en parties numérotées. Importez-les l’une après l’autre.',
    'lot-name-missing': 'Le lot n’a pas de nom.',
    'lot-commodity-missing': 'Le lot doit avoir un produit visé par le règlement de l’UE.',
    'lot-text-too-long': 'Le texte dépasse %{limit} caractères.',
    'lot-day': 'Indiquez les deux dates de la récolte en année-mois-jour, par exemple 2026-10-01.',
    'lot-day_order': 'La récolte se termine avant de commencer.',
    'lot-unknown': 'Aucun membre ni aucune parcelle n’a ce code. Corrigez-le, ou ajoutez la parcelle.',
    'lot-unknown_row': 'La ligne %{row} de la liste n’a pas de code. Cherchez qui a livré.',
    'lot-ambiguous': 'On ne sait pas quel membre ou quelle parcelle ce code désigne.',
    'lot-no-plot': 'Aucune parcelle de ce produit n’est enregistrée. Ajoutez-la, ou corrigez le produit d’une parcelle.',
    'list-empty': 'La liste ne contient aucun n° de membre ni code parcelle.',
    'list-unreadable': 'Ce n’est pas une liste de codes. Enregistrez-la en « CSV UTF-8 » depuis votre tableur, ou collez les codes.',
    'list-too-long': 'Un lot accepte au plus %{limit} membres et parcelles. Répartissez la liste entre plusieurs lots.',
  },
};
