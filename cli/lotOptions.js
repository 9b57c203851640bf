/** The options with which `convert` writes one lot. */
export const addLotOptions = (command) => command
  .option('--only <list>', 'write one lot: the plots of the member IDs or plot IDs in this file')
  .option('--only-column <column>', 'with --only: the header or number of the column of IDs, or "all"')
  .option('--lot <name>', 'with --only: the name of the lot, and of its files')
  .option('--lot-commodity <name>', 'with --only: the commodity of the lot')
  .option('--lot-buyer <name>', 'with --only: the buyer, for the summary')
  .option('--lot-harvest <from..to>', 'with --only: the harvest period, such as 2026-10-01..2026-12-31')
  .hook('preAction', () => {
    const options = command.opts();
    if (options.only === undefined && Object.keys(options).some((name) => /^(lot|only)/.test(name))) {
      throw new Error('A lot needs its list of member IDs or plot IDs. Add --only LIST.');
    }
    if (options.only !== undefined && options.to !== 'eu') throw new Error('A lot is written as EU files. Use --to eu.');
  });
