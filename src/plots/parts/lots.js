export default {
  codes: { error: ['not-cut-at-180'] },
  messages: {
    'not-cut-at-180': 'The boundary is too narrow where it crosses the 180th meridian to be cut there. Move or remove the corners of that strip.',
    'eu-parts': 'One statement takes %{producers} producers per commodity and %{megabytes} MB, so this comes in numbered parts. Upload each part in a statement of its own.',
    'import-parts': 'One import takes %{rows} rows and %{megabytes} MB, so this comes in numbered parts. Import each in turn.',

    'lot-name-missing': 'The lot needs a name.',
    'lot-commodity-missing': 'The lot needs one of the seven commodities.',
    'lot-text-too-long': 'The text is over %{limit} characters.',
    'lot-day': 'Give both days of the harvest as year-month-day, such as 2026-10-01.',
    'lot-day_order': 'The harvest ends before it starts.',
    'lot-unknown': 'No member or plot has this ID. Correct it, or add the farm.',
    'lot-unknown_row': 'Row %{row} of the list gives no clear ID. Find out who delivered.',
    'lot-ambiguous': 'It is not clear which member or plot this ID means.',
    'lot-no-plot': "No plot of the lot's commodity is registered. Add it, or correct a plot's commodity.",
    'list-empty': 'The list holds no member ID or plot ID.',
    'list-unreadable': 'This is not a list of IDs. Save it from your spreadsheet as "CSV UTF-8", or paste the IDs.',
    'list-too-long': 'A lot takes at most %{limit} members and plots. Split the list between several lots.',
  },
};
