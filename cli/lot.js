import { COVERED_COMMODITIES, readCommodity } from '../src/plots/commodities.js';
import { productionPlaceOf } from '../src/plots/formats/export/euNames.js';
import { siteFacts } from '../src/plots/formats/export/planExport.js';
import { EU_PARTS_ADVICE } from '../src/plots/formats/export/writeEu.js';
import { indexCodes } from '../src/plots/lots/codeIndex.js';
import {
  coverLot, farmerNameOf, findingOfLine, missingLines, siteIdsOf, surveySites, warnedFarms,
} from '../src/plots/lots/coverage.js';
import { EVERY_CELL } from '../src/plots/lots/listColumns.js';
import { checkLot } from '../src/plots/lots/lot.js';
import { lotFiles } from '../src/plots/lots/lotFiles.js';
import { readList } from '../src/plots/lots/readList.js';
import { describe } from '../src/plots/messages.js';
import { finish } from '../src/plots/steps.js';
import { excerpt, fold } from '../src/plots/words.js';
import { readText } from './readTable.js';
import { EXIT_FINDINGS, counted, printLines } from './terminal.js';
import { refuseWithoutCountry, writeFiles } from './writeFiles.js';

const OPTION_OF = {
  name: '--lot NAME',
  commodity: `--lot-commodity, one of: ${COVERED_COMMODITIES.join(', ')}`,
  buyer: '--lot-buyer',
  harvestFrom: '--lot-harvest FROM..TO',
  harvestTo: '--lot-harvest FROM..TO',
};

function lotOf(options) {
  const [harvestFrom, harvestTo] = options.lotHarvest?.split('..') ?? [];
  const { lot, problems } = checkLot({
    name: options.lot,
    commodity: readCommodity(options.lotCommodity?.trim() ?? '').commodity,
    buyer: options.lotBuyer,
    harvestFrom,
    harvestTo,
  });
  const [wrong] = Object.keys(problems);
  if (wrong) throw new Error(`${describe(problems[wrong])} Use ${OPTION_OF[wrong]}.`);
  return { ...lot, producerNames: options.producerNames };
}

const columnText = ({ value, header, cells }) => `${value + 1} ("${excerpt(header || cells[0])}")`;

function listOf({ only, onlyColumn }, index) {
  const text = readText(only);
  const read = (column) => finish(readList(text, index, column));
  if (onlyColumn === EVERY_CELL) return read(EVERY_CELL);
  const list = read();
  const asked = onlyColumn && list.columns.find(({ value, header }) => (
    String(value + 1) === onlyColumn || fold(header) === fold(onlyColumn)
  ));
  if (asked) return read(asked.value);
  if (list.column !== null && !onlyColumn) return list;
  const trouble = onlyColumn ? `There is no column "${onlyColumn}"` : 'It is not clear which column holds the IDs';
  throw new Error(`${trouble}. Choose with --only-column: ${list.columns.map(columnText).join(', ')}, or ${EVERY_CELL}.`);
}

function readingLines({ columns, column, skipped }) {
  const main = columns.find(({ value }) => value === column);
  return [
    ...skipped.map(({ row, text }) => `Row ${row} of the list is no delivery, and is skipped: ${text}`),
    ...(main && columns.length > 1 ? [`IDs read from column ${columnText(main)} (see --only-column)`] : []),
  ];
}

function missingText(line, placeOf) {
  const heading = [line.entries[0].code || line.entries[0].text, farmerNameOf(line)].filter(Boolean).join(', ');
  const details = line.status === 'blocked'
    ? line.plots.filter(({ reason }) => reason)
      .map(({ farm, reason }) => `${placeOf(farm)}: ${describe(reason)} [${reason.code}]`)
    : [describe(findingOfLine(line))];
  return [heading, ...details.map((detail) => `  ${line.status}: ${detail}`)];
}

/** A plot without a commodity may well be of the lot's, though its member counts as covered. */
const untaggedLines = ({ lines }, placeOf) => lines.flatMap(({ otherFarms }) => otherFarms)
  .filter((farm) => farm.commodityMissing)
  .map((farm) => `${placeOf(farm)}, ${farm.farmerName}: left out, since it has no commodity`);

function countsLine({ lines, counts }, commodity) {
  const ambiguous = counts.ambiguous > 0 ? `, ${counts.ambiguous} ambiguous` : '';
  return `${lines.length} listed: ${counts.covered} covered, ${counts.blocked} blocked, ${counts['no-plot']} without ${commodity}, ${counts.unknown} unknown${ambiguous}`;
}

/** Writes the files of the lot that `options` describe, from the `farms` of the register in `input`. */
export function convertLot({
  farms, siteName, options, input,
}) {
  const lot = lotOf(options);
  const facts = siteFacts([], { name: siteName, country: options.country });
  const index = finish(indexCodes(farms, facts.siteNameOf));
  let list;
  try {
    list = listOf(options, index);
  } catch (error) {
    throw new Error(`The list ${options.only} cannot be used. ${error.message}`);
  }
  const coverage = finish(coverLot(list.entries, lot.commodity, index));
  refuseWithoutCountry(coverage.farms.filter((farm) => !facts.countryOf(farm)).length);

  const survey = finish(surveySites(farms, siteIdsOf(coverage)));
  const { files, summary } = finish(lotFiles({
    lot, coverage, register: farms, survey, ...facts, delimiter: options.semicolons ? ';' : ',',
  }));
  const written = files.length > 0
    ? writeFiles([...files, summary], options.out, [input, options.only].flat())
    : ['No plot can go in, so nothing was written.'];
  const missing = missingLines(coverage);
  const warned = finish(warnedFarms(coverage, survey)).length;
  const placeOf = (farm) => productionPlaceOf(farm, siteName);
  printLines([
    ...missing.flatMap((line) => missingText(line, placeOf)),
    ...untaggedLines(coverage, placeOf),
    ...readingLines(list),
    countsLine(coverage, lot.commodity),
    ...(warned > 0 ? [`Written with warnings, which the summary lists: ${counted(warned, 'plot')}`] : []),
    ...written,
    ...(files.length > 1 ? [describe(EU_PARTS_ADVICE)] : []),
  ]);
  process.exitCode = missing.length > 0 ? EXIT_FINDINGS : 0;
}
