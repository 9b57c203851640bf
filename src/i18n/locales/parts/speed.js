export const en = {
  findingTitles: { 'not-compared': 'Not compared' },
};

export const fr = {
  findingTitles: { 'not-compared': 'Non comparée' },
  messages: {
    overlap_about: 'Chevauche %{name} sur environ %{percent} % de la plus petite parcelle (%{area} ha). Vérifiez les deux contours.',
    'not-compared_jagged': 'Ce contour et celui de %{name} sont trop dentelés pour être comparés, et se chevauchent peut-être. Vérifiez-les sur la carte, ou simplifiez-les.',
    'not-compared_crowded': 'Tant de contours passent près de cette parcelle qu’elle n’a pas été comparée à tous, et en chevauche peut-être un. Corrigez les sommets égarés, ou vérifiez-la sur la carte.',
    'far-from-site_negate-longitude': 'La parcelle est à %{distance} km des autres. Changer le signe de sa longitude la ramènerait parmi elles.',
    'far-from-site_negate-latitude': 'La parcelle est à %{distance} km des autres. Changer le signe de sa latitude la ramènerait parmi elles.',
    'far-from-site_negate-both': 'La parcelle est à %{distance} km des autres. Changer les signes de sa latitude et de sa longitude la ramènerait parmi elles.',
    'far-from-site_swap-negate': 'La parcelle est à %{distance} km des autres. Inverser latitude et longitude et corriger leurs signes la ramènerait parmi elles.',
  },
};
