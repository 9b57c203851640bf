import { InvalidArgumentError, Option } from 'commander';
import { readCountry } from '../src/plots/countries.js';
import { IMPORT_FIELDS } from '../src/plots/formats/table/matchColumns.js';
import { UNITS, unitNamed } from '../src/plots/units.js';
import { check } from './check.js';

function parseColumn(text, earlier = {}) {
  const [, name, header] = /^([^=]*)=(.*)$/s.exec(text) ?? [];
  const field = name?.trim().toLowerCase();
  if (!IMPORT_FIELDS.includes(field)) {
    throw new InvalidArgumentError(`Write FIELD=HEADER, where FIELD is one of: ${IMPORT_FIELDS.join(', ')}.`);
  }
  return { ...earlier, [field]: header.trim() };
}

function parseUnit(word) {
  const unit = unitNamed(word);
  if (!UNITS.includes(unit)) throw new InvalidArgumentError(`Use one of: ${UNITS.join(', ')}.`);
  return unit;
}

function parseCountry(word) {
  const country = readCountry(word);
  if (!country) throw new InvalidArgumentError('Use a two-letter ISO code, such as GH.');
  return country;
}

const withFileOptions = (command) => command
  .argument('<file>', 'a CSV or GeoJSON file in UTF-8')
  .option('--column <field=header>', 'the column that holds a field, or FIELD= for none (repeats)', parseColumn)
  .option('--number-plots', 'name nameless plots "Plot 1", "Plot 2"…')
  .option('--commodity <name>', 'the commodity of rows without one', (word) => word.trim())
  .option('--unit <unit>', 'the unit of sizes without one: ha (default), acre or m2', parseUnit)
  .option('--country <code>', 'the country of rows without one', parseCountry)
  .option('--swap-axes', 'swap latitude and longitude in the whole file');

export function addFileCommands(program) {
  withFileOptions(program.command('check'))
    .description('report what in a file breaks the EU geolocation rules')
    .option('--json', 'print the report as JSON')
    .action(check);

  withFileOptions(program.command('convert'))
    .description('write the usable rows of a file as CSV, GeoJSON or EU GeoJSON')
    .addOption(new Option('--to <format>', 'the format to write').choices(['csv', 'geojson', 'eu']).makeOptionMandatory())
    .requiredOption('--out <dir>', 'the folder to write to')
    // Loaded on demand, so that `check` starts sooner.
    .action(async (file, options) => (await import('./convert.js')).convert(file, options));
}
