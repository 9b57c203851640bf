export default {
  codes: {},
  messages: {
    repaired: 'The geometry was repaired. Check that it matches the plot.',
    repaired_crossing: 'Repaired: the boundary crossed itself, and the small loops were cut off.',
    repaired_hole: 'Repaired: the boundary had a hole, and now takes in that ground too.',
    repaired_line: 'Repaired: a closed line was taken as the boundary.',
    repaired_unwrapped: 'Repaired: the point or boundary was taken out of a collection that held nothing else.',
    repaired_parts: 'Repaired: this is one part of a plot that had several. Any declared size was shared by area.',
    repaired_reordered: 'Repaired: the boundary crossed itself, and its corners were put in another order.',
    repaired_loop: 'Repaired: the boundary crossed itself, and only its largest loop was kept.',
    repaired_spike: 'Repaired: a spike was removed from the boundary.',
    repaired_strip: 'Repaired: ground that it shared with a neighbour was given to that neighbour.',
  },
};
