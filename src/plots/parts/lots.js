export default {
  codes: { error: ['not-cut-at-180'] },
  messages: {
    'not-cut-at-180': 'The boundary is too narrow where it crosses the 180th meridian to be cut there. Move or remove the corners of that strip.',
    'eu-parts': 'One statement takes %{producers} producers per commodity and %{megabytes} MB, so this comes in numbered parts. Upload each part in a statement of its own.',
    'import-parts': 'One import takes %{rows} rows and %{megabytes} MB, so this comes in numbered parts. Import each in turn.',
  },
};
