import { describe } from '../src/plots/messages.js';
import { previewFile } from './previewFile.js';
import { readingLines, rowLines, summaryLine } from './report.js';
import { printLines } from './terminal.js';

function jsonRow({
  row, status, findings, validation, farm,
}) {
  const described = findings.map((finding) => ({ code: finding.code, message: describe(finding) }));
  if (status !== 'valid') return { row, status, findings: described };
  // What the file leaves open is left out; JSON.stringify skips what is undefined.
  return {
    row,
    status,
    findings: described,
    farm: {
      farmerName: farm.farmerName,
      memberId: farm.memberId ?? undefined,
      village: farm.village ?? undefined,
      district: farm.district ?? undefined,
      country: farm.country ?? undefined,
      commodity: farm.commodity,
      commodityOther: farm.commodityOther ?? undefined,
      declaredSize: farm.declaredSize,
      sizeUnit: farm.sizeUnit,
      computedAreaHa: farm.computedAreaHa ?? undefined,
      geometryType: farm.geometryType,
      latitude: farm.latitude,
      longitude: farm.longitude,
      polygon: farm.polygon ?? undefined,
      accuracyM: farm.accuracyM ?? undefined,
      capturedAt: farm.capturedAt ?? undefined,
      validation,
    },
  };
}

function jsonLines({ counts: { valid, invalid, duplicate }, rows }) {
  return [
    `{"counts":${JSON.stringify({ valid, invalid, duplicate })},"rows":[`,
    ...rows.map((row, index) => JSON.stringify(jsonRow(row)) + (index < rows.length - 1 ? ',' : '')),
    ']}',
  ];
}

function reportLines(read, options) {
  const { table, preview } = read;
  const findings = preview.rows.filter((row) => row.findings.length > 0)
    .flatMap((row) => rowLines(table, row, row.findings));
  return [...findings, ...(findings.length > 0 ? [''] : []), ...readingLines(read, options), summaryLine(preview)];
}

export function check(file, options) {
  const read = previewFile(file, options);
  printLines(options.json ? jsonLines(read.preview) : reportLines(read, options));
}
