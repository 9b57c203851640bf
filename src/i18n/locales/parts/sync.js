export const en = {
  storage: {
    'lot-missing': 'This lot has been deleted, so nothing can be saved in it.',
    'lot-too-large': 'Not saved: this lot cannot take more. Start a new lot.',
    'text-missing': 'Part of this lot has not reached this device yet. Back up, then try again.',
  },
};

export const fr = {
  storage: {
    'lot-missing': 'Ce lot a été supprimé : rien ne peut y être enregistré.',
    'lot-too-large': 'Non enregistré : ce lot ne peut rien contenir de plus. Créez un nouveau lot.',
    'text-missing': 'Une partie de ce lot n’est pas encore arrivée sur cet appareil. Sauvegardez, puis réessayez.',
  },
};
