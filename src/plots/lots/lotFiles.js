import {
  BYTE_ORDER_MARK, LINE_END, csvCell, csvLine,
} from '../formats/csv/csvText.js';
import { productionPlaceOf } from '../formats/export/euNames.js';
import { dayStamp, safeFileName } from '../formats/export/fileName.js';
import { euFiles } from '../formats/export/writeEu.js';
import { guardFormula } from '../formats/table/cells.js';
import { describe as inEnglish } from '../messages.js';
import { eachInSteps, withinProgress } from '../steps.js';
import { farmsInSites, findingOfLine, siteIdsOf } from './coverage.js';

const HEADERS = [
  'listed_as', 'status', 'member_id', 'farmer_name', 'site', 'production_place', 'producer_name', 'area_ha', 'file',
  'reason', 'warnings', 'lot', 'revision', 'commodity', 'buyer', 'harvest_from', 'harvest_to',
];

/** A line for each plot of each listed member, and for each member without one. */
function* summaryText({
  lot, revision, coverage, files, survey, siteNameOf, describe, delimiter,
}) {
  const written = new Map(files.flatMap((file) => (
    file.pieces.map(({ farm, properties }) => [farm, { properties, file }])
  )));
  const plotCells = ({ farm, reason }) => {
    const { properties, file } = written.get(farm) ?? {};
    return {
      production_place: productionPlaceOf(farm, siteNameOf(farm)),
      producer_name: properties?.ProducerName,
      area_ha: properties && String(properties.Area).replace('.', delimiter === ';' ? ',' : '.'),
      file: file?.name,
      reason: reason && describe(reason),
      // Only their codes: the sentences name neighbours, who are no part of the lot.
      warnings: file && survey.codesOf(farm.id).join(' '),
    };
  };
  const lotCells = {
    lot: lot.name,
    revision: String(revision),
    commodity: lot.commodity,
    buyer: lot.buyer,
    harvest_from: lot.harvestFrom,
    harvest_to: lot.harvestTo,
  };
  const rows = [csvLine(HEADERS, delimiter)];
  const write = (line, farm, more) => {
    const cells = {
      listed_as: line.entries[0].code,
      status: line.status,
      member_id: farm?.memberId,
      farmer_name: lot.producerNames === 'member-id' ? null : farm?.farmerName,
      site: farm && siteNameOf(farm),
      ...more,
      ...lotCells,
    };
    const texts = HEADERS.map((header) => csvCell(guardFormula(cells[header] ?? ''), delimiter));
    rows.push(texts.join(delimiter) + LINE_END);
  };
  yield* eachInSteps(coverage.lines, (line) => {
    line.plots.forEach((plot) => write(line, plot.farm, plotCells(plot)));
    if (line.plots.length === 0) write(line, line.otherFarms[0], { reason: describe(findingOfLine(line)) });
  });
  return BYTE_ORDER_MARK + rows.join('');
}

/**
 * What sending a lot writes: its EU `files`, and the `summary`. Every plot must have a country.
 * `register` holds all farms, `survey` is from `surveySites`, and `siteNameOf` and `countryOf` are from
 * `siteFacts`. `describe` and `delimiter` suit the summary to the user's language.
 */
export function* lotFiles({
  lot, coverage, register, survey, siteNameOf, countryOf,
  revision = 1, date = new Date(), describe = inEnglish, delimiter = ',',
}) {
  const stem = `lot-${safeFileName(lot.name)}${revision > 1 ? `-rev${revision}` : ''}`;
  const day = dayStamp(date);
  const files = yield* withinProgress(euFiles({
    farms: coverage.farms,
    register: farmsInSites(register, siteIdsOf(coverage)),
    producerNames: lot.producerNames,
    siteNameOf,
    countryOf,
    stem,
    day,
  }), 0, 0.5);
  const text = yield* withinProgress(summaryText({
    lot, revision, coverage, files, survey, siteNameOf, describe, delimiter,
  }), 0.5, 1);
  return { files, summary: { name: `${stem}-summary-${day}.csv`, mimeType: 'text/csv', text } };
}
