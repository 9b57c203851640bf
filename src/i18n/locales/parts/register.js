export const en = {
  fields: {
    plotId: 'Plot ID',
    farmerName: 'Name',
    memberId: 'Member ID',
    village: 'Village',
    district: 'District',
    country: 'Country',
    commodity: 'Commodity',
    size: 'Size',
    geometry: 'Place',
    capturedAt: 'Captured',
    heldBack: 'Held back',
    accepted: 'Accepted warnings',
  },
};

export const fr = {
  fields: {
    plotId: 'Code parcelle',
    farmerName: 'Nom',
    memberId: 'N° de membre',
    village: 'Village',
    district: 'District',
    country: 'Pays',
    commodity: 'Produit',
    size: 'Superficie',
    geometry: 'Emplacement',
    capturedAt: 'Relevé',
    heldBack: 'Retenue',
    accepted: 'Avertissements acceptés',
  },
  messages: {
    'area-too-large': 'La parcelle dépasse %{limit} ha, plus qu’aucune exploitation. Vérifiez sa superficie, son unité ou son contour.',
    'held-back': 'Retenue hors des fichiers UE : %{text}',
    'side-not-walked': '%{length} m du contour n’ont pas été enregistrés et forment une ligne droite. Refaites cette partie à pied, ou confirmez-la.',
  },
};
