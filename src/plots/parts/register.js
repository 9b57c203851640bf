export default {
  codes: { refused: ['farm-deleted', 'other-site'], warning: ['accepted-unreadable'] },
  messages: {
    'id-repeated_values': 'Rows %{rows} give one ID different values, so none of them is used. Keep one row, or give each plot an ID of its own.',
    'id-repeated_corners': 'Rows %{rows} give one plot ID different places, so none of them is used. If they are its corners, join them.',
    'id-conflict_moved': 'This ID belongs to a plot of %{name}, %{distance} km away. Check the ID: the row would change both the farmer and the place.',
    'id-conflict_taken': 'Plot ID "%{text}" belongs to a plot of %{name}. Give this plot an ID of its own.',
    'id-conflict_twice': 'Several farms of the site have plot ID "%{text}". Merge them, or give each an ID of its own.',
    'id-conflict_number': 'Plots are numbered within each member here, so plot number "%{text}" needs a member ID.',
    duplicate_merged: 'Same plot as row %{row}, and merged with it.',
    'farm-deleted': 'This farm was deleted after the file was exported, so it is skipped.',
    'other-site': 'This farm is in another site, so it is skipped.',
    'accepted-unreadable': 'The accepted warnings cannot be read and are left out. Accept them in the app.',
    'line-skipped_corner': 'Joined to its plot as a corner.',
    'column-not-kept_count': 'Not kept: a site holds at most %{limit} columns of your own.',
    'column-not-kept_length': 'Not kept: it has a cell of over %{limit} characters.',
  },
};
