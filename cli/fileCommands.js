import { Option } from 'commander';
import { addLotOptions } from './lotOptions.js';
import { repeated, withReadingOptions } from './readingOptions.js';

// The plot rules load only when one of these commands runs, so that `--help` starts fast.
const run = (name) => async (file, options) => (await import(`./${name}.js`))[name](file, options);

const withFileOptions = (command) => withReadingOptions(command.argument('<file>', 'a CSV or GeoJSON file in UTF-8'))
  .option('--all', 'list every row in the report, not a few of each kind')
  .option('--keep-columns', 'keep the columns that match no field, as your own')
  .option('--keep-refused', 'keep rows refused only for position, boundary or size, as farms with that error')
  .option('--rows-are-corners', 'join the rows that share a plot ID into one boundary')
  .option('--repair', 'apply the safe repairs to broken boundaries')
  .option('--merge-doubles', 'merge a member\'s two points, point and boundary, or two boundaries at one place')
  .option('--into <register>', 'an exported file that stands for the site (repeats, for one in parts)', repeated)
  .option('--points-replace-boundaries', 'with --into: let a row\'s point replace a boundary')
  .option('--prefer-file', 'with --into: take the file\'s value where both changed since its export')
  .option('--restore-deleted', 'with --into: add the farms that were deleted since its export');

export function addFileCommands(program) {
  withFileOptions(program.command('check'))
    .description('report what in a file breaks the EU geolocation rules')
    .option('--json', 'print the report as JSON')
    .action(run('check'));

  addLotOptions(withFileOptions(program.command('convert')))
    .description('write the usable rows of a file as CSV, GeoJSON or EU GeoJSON')
    .addOption(new Option('--to <format>', 'the format to write').choices(['csv', 'geojson', 'eu']).makeOptionMandatory())
    .requiredOption('--out <dir>', 'the folder to write to')
    .option('--semicolons', 'write a CSV with semicolons and decimal commas')
    .addOption(new Option('--producer-names <kind>', 'what names a producer in the EU file').choices(['name', 'member-id']))
    .action(run('convert'));
}
