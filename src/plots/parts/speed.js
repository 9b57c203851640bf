export default {
  codes: { warning: ['not-compared'] },
  messages: {
    overlap_about: 'Overlaps %{name} by roughly %{percent}% of the smaller plot (%{area} ha). Check both boundaries.',
    'not-compared_jagged': 'This boundary and that of %{name} are too jagged to be compared, and may overlap. Check them on the map, or simplify them.',
    'not-compared_crowded': 'So many boundaries run past this plot that it was not compared with all of them, and may overlap one. Mend stray corners, or check it on the map.',
    'far-from-site_negate-longitude': 'The plot lies %{distance} km from the other plots. Changing the sign of its longitude would bring it home.',
    'far-from-site_negate-latitude': 'The plot lies %{distance} km from the other plots. Changing the sign of its latitude would bring it home.',
    'far-from-site_negate-both': 'The plot lies %{distance} km from the other plots. Changing the signs of its latitude and longitude would bring it home.',
    'far-from-site_swap-negate': 'The plot lies %{distance} km from the other plots. Swapping latitude and longitude and correcting their signs would bring it home.',
  },
};
