import { describe } from '../src/plots/messages.js';
import { previewFile } from './previewFile.js';
import {
  changesOf, closingLines, findingLines, updateLines,
} from './report.js';
import { printLines } from './terminal.js';

function jsonRow(checked) {
  const {
    row, status, findings, validation, farm, stays,
  } = checked;
  const described = findings.map((finding) => ({ code: finding.code, message: describe(finding) }));
  if (!farm || status === 'duplicate') return { row, status, findings: described };
  // What the file leaves open is left out; JSON.stringify skips what is undefined.
  return {
    row,
    status,
    findings: described,
    changes: status === 'update' ? changesOf(checked) : undefined,
    stays: stays?.length > 0
      ? stays.map(({ field, reason }) => ({ field: field.column, reason }))
      : undefined,
    farm: {
      plotId: farm.plotId ?? undefined,
      farmerName: farm.farmerName,
      memberId: farm.memberId ?? undefined,
      village: farm.village ?? undefined,
      district: farm.district ?? undefined,
      country: farm.country ?? undefined,
      commodity: farm.commodity,
      commodityOther: farm.commodityOther ?? undefined,
      declaredSize: farm.declaredSize ?? undefined,
      sizeUnit: farm.sizeUnit,
      computedAreaHa: farm.computedAreaHa ?? undefined,
      geometryType: farm.geometryType,
      latitude: farm.latitude,
      longitude: farm.longitude,
      polygon: farm.polygon ?? undefined,
      accuracyM: farm.accuracyM ?? undefined,
      capturedAt: farm.capturedAt ?? undefined,
      heldBack: farm.heldBack,
      ownColumns: farm.ownColumns,
      validation: validation ?? farm.validation,
    },
  };
}

function jsonLines({ counts, rows, ...preview }, { into }) {
  const listed = ['valid', 'invalid', 'duplicate', ...(into ? ['update', 'unchanged', 'deleted'] : [])];
  const head = JSON.stringify({
    counts: Object.fromEntries(listed.map((status) => [status, counts[status]])),
    skipped: preview.skipped.length > 0 ? preview.skipped : undefined,
    absent: into && preview.absent.map(({ id, plotId, farmerName }) => ({ id, plotId, farmerName })),
  });
  return [
    `${head.slice(0, -1)},"rows":[`,
    ...rows.map((row, index) => JSON.stringify(jsonRow(row)) + (index < rows.length - 1 ? ',' : '')),
    ']}',
  ];
}

function reportLines(read, options) {
  const lines = [...findingLines(read, options), ...updateLines(read, options)];
  return [...lines, ...(lines.length > 0 ? [''] : []), ...closingLines(read)];
}

export async function check(file, options) {
  const register = options.into && (await import('./register.js')).readRegister(options.into);
  const read = previewFile(file, options, register);
  printLines(options.json ? jsonLines(read.preview, options) : reportLines(read, options));
}
