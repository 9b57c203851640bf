export default {
  codes: {},
  messages: {
    'line-skipped_comment': 'This line is a comment, so it is skipped.',
    'line-skipped_rule': 'This line holds only dashes or other marks, so it is skipped.',
    'line-skipped_header': 'This line repeats the header, so it is skipped.',
    'line-skipped_total': 'This line is a total, so it is skipped. If it is a plot, fill in its other cells.',
    'line-skipped_units': 'This line gives the units of the columns, and is read as part of the header.',
  },
};
