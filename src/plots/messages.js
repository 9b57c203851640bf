import { PARTS } from './parts/all.js';

// Keyed by code, or by code_variant. The app takes its English from here.
export const MESSAGES = {
  'name-missing': 'The name is missing. Enter the name of the farmer or the farm.',
  'name-too-long': 'The name has %{length} characters. Shorten it to %{limit} or fewer.',
  'text-too-long': '"%{text}" is too long. Shorten it to %{limit} characters or fewer.',
  'position-missing': 'There is no point and no boundary. Add a latitude and longitude, or map the boundary.',
  'position-missing_latitude': 'The latitude is missing. Add it beside the longitude.',
  'position-missing_longitude': 'The longitude is missing. Add it beside the latitude.',
  'position-unreadable': 'The position cannot be read. Give a point or a boundary in decimal degrees.',
  'position-unreadable_text': '"%{text}" is neither a point nor a boundary. Give it in decimal degrees.',
  'position-unreadable_latitude': 'Latitude "%{text}" cannot be read. Write it like 6.204517.',
  'position-unreadable_longitude': 'Longitude "%{text}" cannot be read. Write it like -2.487631.',
  'out-of-range_latitude': 'Latitude %{value} is outside -90 to 90. Check the coordinates.',
  'out-of-range_longitude': 'Longitude %{value} is outside -180 to 180. Check the coordinates.',
  'out-of-range_swap': 'Latitude %{value} is outside -90 to 90. It would fit with latitude and longitude swapped: check their order.',
  'out-of-range_projected': 'Coordinate %{value} is outside the range of degrees. If it is in metres, export again in WGS84 (EPSG:4326); else check its decimal mark.',
  'null-island': 'The point 0, 0 lies in the ocean: the GPS had no fix. Capture the position again.',
  'size-missing': 'A point needs a size. Enter the size, or map the boundary.',
  'size-invalid': 'The size must be a number above 0.',
  'size-invalid_text': 'Size "%{text}" is not a number above 0. Write it like 2.5.',
  'unit-unknown': 'Unit "%{text}" is not known. Give the size in hectares, acres or m².',
  'unit-unknown_conflict': 'The size is given both in %{first} and in %{second}. Keep one unit.',
  'number-ambiguous': 'Size "%{text}" is ambiguous: it could mean %{small} or %{large}. Write it without a thousands separator, or with four decimals.',
  'date-ambiguous': 'Date "%{text}" is ambiguous: the day or the month could come first. Write it as year-month-day.',
  'too-few-vertices': 'A boundary needs at least 3 different corners, and this one has %{count}. Add more corners.',
  'zero-area': 'The corners lie on one line and enclose no area. Add a corner off that line.',
  'too-many-vertices': 'The boundary has %{count} corners. Simplify it to %{limit} or fewer.',
  'self-intersection': 'Boundary crosses itself near %{place}. Move or remove a corner there.',
  'multi-part': 'The plot has %{count} separate parts. Give each part as a plot of its own.',
  'has-hole': 'The boundary has a hole, which the EU system does not take. Remove it, or split the plot in two around it.',
  'geometry-type': 'A %{type} is not a plot. Give a point or a polygon.',
  'row-unreadable_cells': 'The row has more cells than the header, so its values have shifted. Put quotes around any value that holds a separator, such as a decimal comma.',
  'row-unreadable_quote': 'The row has a quotation mark that is never closed. Close it or remove it.',
  duplicate_file: 'Same farm as row %{row}, so it is skipped.',
  duplicate_site: 'This farm is already in the site, so it is skipped.',

  'polygon-required': 'Polygon required over 4 ha',
  'area-too-small': 'The plot is under 0.0001 ha (1 m²), the least that the EU system takes. Check its size, unit or boundary.',
  'area-too-large': 'The plot is over %{limit} ha, larger than any farm. Check its size, unit or boundary.',
  'held-back': 'Held back from EU files: %{text}',

  'side-not-walked': '%{length} m of the boundary were not recorded, and are a straight line. Walk that part again, or confirm it.',
  'size-mismatch': 'The boundary measures %{computed} ha, %{percent}% away from the declared %{declared} ha. Check the size and the boundary.',
  'tiny-plot': 'The boundary encloses only %{area} m². Check that the whole plot was mapped.',
  spike: 'The boundary has a %{length} m spike at %{place}, often a stray GPS fix. Check that corner.',
  'low-accuracy': 'The position was saved with poor GPS accuracy. Capture it again under open sky.',
  'low-accuracy_metres': 'The position was saved with a GPS accuracy of only %{accuracy} m. Capture it again under open sky.',
  'low-precision': 'The coordinates have four decimals or fewer, and the EU asks for six. Use the original GPS reading.',
  'commodity-missing': 'No commodity is given. Choose one, or the plot stays out of the EU file.',
  overlap: 'Overlaps %{name} by %{percent}% of the smaller plot (%{area} ha). Check both boundaries.',
  'same-place_point': 'The point is within 1 m of the point of %{name}. Check that the plot is not declared twice.',
  'same-place_inside': 'The point lies inside the boundary of %{name}. Check that the plot is not declared twice.',
  'far-from-site': 'The plot lies %{distance} km from the other plots. Check its coordinates and their signs.',
  'far-from-site_swap': 'The plot lies %{distance} km from the other plots. Swapping latitude and longitude would bring it home.',
  'date-unreadable': 'Date "%{text}" cannot be read and is left out. Write it as year-month-day.',
  'country-unknown': 'Country "%{text}" is not known and is left out. Use its two-letter code, such as GH.',

  'commodity-not-covered': 'The EU regulation does not cover this commodity.',
  'commodity-not-covered_named': 'The EU regulation does not cover "%{text}". If it is one of the seven commodities, choose that one.',
  'nothing-to-export': 'Nothing to export',

  'file-too-large': 'The file is %{size} MB, over the limit of %{limit} MB. Split it into smaller files.',
  'too-many-rows': 'The file has more than %{limit} rows. Split it into smaller files.',
  'too-many-columns': 'The file has more than %{limit} columns. Remove those that are not needed.',
  'not-utf8': 'The file is not UTF-8 text. In your spreadsheet, choose Save As, then "CSV UTF-8", and import that file.',
  'file-empty': 'The file is empty. Choose a CSV or GeoJSON file that lists plots.',
  'file-empty_rows': 'The file holds no plots: there are no rows under its header.',
  'file-empty_features': 'The file holds no plots: its list of features is empty.',
  'header-missing': 'The file has no header row. Add one that names the columns, such as farmer_name, latitude, longitude, size.',
  'format-unknown': 'The file is XML, such as KML or GPX. Convert it to GeoJSON or CSV first.',
  'json-broken': 'The file is not valid JSON and may be cut short (%{detail}). Export it again as GeoJSON.',
  'json-broken_deep': 'The file is nested too deeply to be GeoJSON. Export it again as GeoJSON.',
  'not-geojson': 'The file is JSON, but not a GeoJSON FeatureCollection or Feature. Export it again as GeoJSON.',
  'crs-not-wgs84': 'The coordinates are in %{name}, not in WGS84. Export the file again with the CRS set to WGS84 (EPSG:4326).',
  ...Object.assign({}, ...PARTS.map((part) => part.messages)),
};

export const messageKey = ({ code, variant }) => (variant ? `${code}_${variant}` : code);

// Odd pieces are the names of parameters.
const PIECES = new Map(Object.entries(MESSAGES).map(([key, text]) => [key, text.split(/%\{(\w+)\}/)]));

/** The English sentence for a finding, a file problem or a reason for leaving a farm out. */
export function describe(finding) {
  const pieces = PIECES.get(messageKey(finding)) ?? [finding.code];
  let sentence = pieces[0];
  for (let index = 1; index < pieces.length; index += 2) {
    sentence += `${finding.params?.[pieces[index]] ?? ''}${pieces[index + 1]}`;
  }
  return sentence;
}
