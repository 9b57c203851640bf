import { Option } from 'commander';

export const repeated = (text, earlier = []) => [...earlier, text];

const either = (flags, description, ...answers) => new Option(flags, description).choices(answers);

/** The options that say how a file is read. They are plain text until `readingChoices` has looked at them. */
export const withReadingOptions = (command) => command
  .option('--column <field=header>', 'the column that holds a field, or FIELD= for none (repeats)', repeated)
  .option('--number-plots', 'name nameless plots "Plot 1", "Plot 2"…')
  .option('--commodity <name>', 'the commodity of rows without one')
  .option('--unit <unit>', 'the unit of sizes without one: ha (default), acre or m2')
  .option('--size <number>', 'the size of points without one, in --unit')
  .option('--country <code>', 'the country of rows without one')
  .option('--swap-axes', 'swap latitude and longitude in the whole file')
  .addOption(either('--pair-order <order>', 'what comes first in pairs whose form does not say', 'lon-lat', 'lat-lon'))
  .addOption(either('--point-order <order>', 'the same for a column of points beside one of boundaries', 'lon-lat', 'lat-lon'))
  .addOption(either('--letter-o <side>', 'what O means beside a longitude', 'east', 'west'))
  .addOption(either('--decimal-mark <mark>', 'the decimal mark in sizes such as 1,234', 'point', 'comma'))
  .addOption(either('--date-order <order>', 'how to read dates such as 03/04/2026', 'day-first', 'month-first'))
  .option('--word <word=commodity>', 'the commodity that an unknown word means (repeats)', repeated)
  .option('--country-word <word=code>', 'the country that an unknown name means (repeats)', repeated)
  .option('--unit-word <word=unit>', 'the unit that an unknown word means (repeats)', repeated);
