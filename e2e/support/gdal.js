// Needs GDAL's ogrinfo (Debian: gdal-bin).
import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** How many geometries GDAL finds valid in some GeoJSON `files` (`{ text }`). */
export function countValid(files) {
  const folder = mkdtempSync(join(tmpdir(), 'farmtrace-gdal-'));
  const path = join(folder, 'plots.geojson');
  try {
    return files.reduce((sum, { text }) => {
      writeFileSync(path, text);
      const sql = 'SELECT SUM(ST_IsValid(geometry) = 1) AS valid FROM plots';
      const report = execFileSync('ogrinfo', ['-q', '-dialect', 'sqlite', '-sql', sql, path], { encoding: 'utf8' });
      return sum + Number(/valid \(\w+\) = (\d+)/.exec(report)[1]);
    }, 0);
  } finally {
    rmSync(folder, { recursive: true });
  }
}
