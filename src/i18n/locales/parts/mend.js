export const en = {
  mend: {
    before: 'Before',
    after: 'After',
    sameArea: 'The area stays the same',
    areaChange: 'Area: %{area} (%{percent}%)',
  },
};

export const fr = {
  mend: {
    before: 'Avant',
    after: 'Après',
    sameArea: 'La superficie ne change pas',
    areaChange: 'Superficie : %{area} (%{percent} %)',
  },
  messages: {
    repaired: 'La géométrie a été réparée. Vérifiez qu’elle correspond à la parcelle.',
    repaired_crossing: 'Réparée : le contour se croisait, et les petites boucles ont été retirées.',
    repaired_hole: 'Réparée : le contour avait un trou, et englobe maintenant ce terrain.',
    repaired_line: 'Réparée : une ligne fermée a été prise pour contour.',
    repaired_unwrapped: 'Réparée : le point ou le contour a été sorti d’une collection qui ne contenait rien d’autre.',
    repaired_parts: 'Réparée : c’est une partie d’une parcelle qui en avait plusieurs. Toute superficie déclarée a été répartie au prorata.',
    repaired_reordered: 'Réparée : le contour se croisait, et ses sommets ont été remis en ordre.',
    repaired_loop: 'Réparée : le contour se croisait, et seule sa plus grande boucle a été gardée.',
    repaired_spike: 'Réparée : une pointe a été retirée du contour.',
    repaired_strip: 'Réparée : le terrain partagé avec une parcelle voisine a été laissé à celle-ci.',
  },
};
