/** The options that say how a file is read. They are plain text until `readingChoices` has looked at them. */
export const withReadingOptions = (command) => command
  .option('--column <field=header>', 'the column that holds a field, or FIELD= for none (repeats)', (text, earlier = []) => [...earlier, text])
  .option('--number-plots', 'name nameless plots "Plot 1", "Plot 2"…')
  .option('--commodity <name>', 'the commodity of rows without one')
  .option('--unit <unit>', 'the unit of sizes without one: ha (default), acre or m2')
  .option('--country <code>', 'the country of rows without one')
  .option('--swap-axes', 'swap latitude and longitude in the whole file');
