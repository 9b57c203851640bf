import 'moment/locale/fr.js';

export const en = {
  language: 'English',
  common: { noCommodity: 'No commodity' },
  formats: { place: '%{latitude}, %{longitude}' },
  sizes: { ha: '%{count} ha', acre: { one: '%{count} acre', other: '%{count} acres' }, m2: '%{count} m²' },
  country: {
    names: {
      CD: 'Democratic Republic of the Congo',
      CG: 'Republic of the Congo',
      CI: 'Côte d’Ivoire',
      CV: 'Cabo Verde',
      MK: 'North Macedonia',
      SZ: 'Eswatini',
      TR: 'Türkiye',
    },
    noMatch: 'No country matches. Try its two-letter code.',
  },
  siteForm: { deleteEmpty: 'It has no farms. This cannot be undone.' },
  account: {
    createHint: null,
    signOutMessage: 'Your sites and farms stay on this device, but are hidden until you sign in again.',
    opensOffline: 'Farms hidden on this device also come back without it, with the password last used here.',
    shownOffline: 'The server is out of reach. Your farms are on show; sign in later to back them up.',
    hidden: 'The farms of a signed-out account are hidden on this device. They come back when their owner signs in.',
    ended: 'Signed out of the server. The farms of %{email} are still on show.',
    hide: 'Sign out and hide them',
    lockedOut: {
      one: 'Too many attempts. Try again in %{count} minute.',
      other: 'Too many attempts. Try again in %{count} minutes.',
    },
    joinTitle: 'Add this work to your account?',
    joinMessage: 'It was done on this device without an account. If you add it, it belongs to %{email} and is backed up there.',
    joinMore: { one: 'and %{count} more site', other: 'and %{count} more sites' },
    join: 'Add to my account',
    keepApart: 'Keep it apart',
    keepApartHint: 'Work kept apart is not backed up. It shows again when you sign out.',
  },
};

export const fr = {
  language: 'Français',
  common: { noCommodity: 'Sans produit' },
  formats: { place: '%{latitude} ; %{longitude}' },
  sizes: { ha: '%{count} ha', acre: { one: '%{count} acre', other: '%{count} acres' }, m2: '%{count} m²' },
  country: {
    names: {
      CD: 'République démocratique du Congo',
      CG: 'République du Congo',
      CI: 'Côte d’Ivoire',
      CV: 'Cabo Verde',
      MK: 'Macédoine du Nord',
      SZ: 'Eswatini',
      TR: 'Turquie',
    },
    noMatch: 'Aucun pays ne correspond. Essayez son code à deux lettres.',
  },
  siteForm: { deleteEmpty: 'Il n’a aucune parcelle. Cette action est définitive.' },
  account: {
    createHint: null,
    signOutMessage: 'Vos sites et parcelles restent sur cet appareil, mais sont masqués jusqu’à votre prochaine connexion.',
    opensOffline: 'Les parcelles masquées sur cet appareil reviennent aussi sans Internet, avec le dernier mot de passe utilisé ici.',
    shownOffline: 'Le serveur est injoignable. Vos parcelles sont affichées ; connectez-vous plus tard pour les sauvegarder.',
    hidden: 'Les parcelles d’un compte déconnecté sont masquées sur cet appareil. Elles reviennent quand leur propriétaire se connecte.',
    ended: 'Session fermée sur le serveur. Les parcelles de %{email} restent affichées.',
    hide: 'Se déconnecter et les masquer',
    lockedOut: {
      one: 'Trop d’essais. Réessayez dans %{count} minute.',
      other: 'Trop d’essais. Réessayez dans %{count} minutes.',
    },
    joinTitle: 'Ajouter ce travail à votre compte ?',
    joinMessage: 'Il a été saisi sur cet appareil sans compte. Si vous l’ajoutez, il appartient à %{email} et y est sauvegardé.',
    joinMore: { one: 'et %{count} autre site', other: 'et %{count} autres sites' },
    join: 'Ajouter à mon compte',
    keepApart: 'Le garder à part',
    keepApartHint: 'Le travail gardé à part n’est pas sauvegardé. Il réapparaît quand vous vous déconnectez.',
  },
};
