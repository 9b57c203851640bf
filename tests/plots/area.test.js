import fc from 'fast-check';
import { checkBoundary } from '../../src/plots/checks/checkBoundary';
import { roundCoordinate } from '../../src/plots/geometry/coordinates';
import { distanceM } from '../../src/plots/geometry/distance';
import { localPlane } from '../../src/plots/geometry/localPlane';
import {
  WGS84, anyOutline, anyPlace, between, holds, inMetres, rectangle,
} from './support/shapes';

function referenceHa(ring) {
  const polygon = WGS84.Polygon(false);
  ring.slice(1).forEach(([lon, lat]) => polygon.AddPoint(lat, lon));
  return Math.abs(polygon.Compute(false, true).area) / 1e4;
}

function expectAreaRight(corners) {
  const { ring, areaHa, centroid } = checkBoundary(corners);
  fc.pre(centroid !== null);
  const reference = referenceHa(ring);
  expect(Math.abs(areaHa / reference - 1)).toBeLessThan(reference <= 100 ? 1e-5 : 1e-4);
}

const scaled = (outline, width, height = width) => outline.map(([x, y]) => [x * width, y * height]);
const metresApart = (a, b) => WGS84.Inverse(a[1], a[0], b[1], b[0]).s12;

describe('area, against GeographicLib', () => {
  test.each([[20, 300], [300, 800], [800, 14000]])('of plots %d to %d m in radius', (least, most) => {
    holds(fc.property(anyPlace, anyOutline, between(least, most), (place, outline, radius) => {
      expectAreaRight(inMetres(scaled(outline, radius), place));
    }));
  });

  test('of long thin strips in any direction', () => {
    const lengths = between(100, 8000);
    holds(fc.property(anyPlace, anyOutline, lengths, between(0, 3.2), (place, outline, length, turn) => {
      const [cos, sin] = [Math.cos(turn), Math.sin(turn)];
      const strip = scaled(outline, length, 8).map(([x, y]) => [x * cos - y * sin, x * sin + y * cos]);
      expectAreaRight(inMetres(strip, place));
    }));
  });

  test('of plots with a stray fix up to 200 km away', () => {
    holds(fc.property(anyPlace, anyOutline, between(5, 2000), (place, outline, stray) => {
      const [[x, y], ...rest] = scaled(outline, 100);
      expectAreaRight(inMetres([[x * stray, y * stray], ...rest], place));
    }));
  });
});

describe('centroid', () => {
  test('of an L is its centre of area, not the mean of its corners', () => {
    holds(fc.property(anyPlace, between(10, 5000), (place, side) => {
      const corners = scaled([[0, 0], [3, 0], [3, 1], [1, 1], [1, 3], [0, 3]], side);
      const [expected] = inMetres([[1.1 * side, 1.1 * side]], place);
      expect(metresApart(checkBoundary(inMetres(corners, place)).centroid, expected)).toBeLessThan(0.3);
    }));
  });

  test('and area do not depend on the direction of the walk', () => {
    const corners = rectangle(0, 0, 100, 130);
    const walkedBack = [corners[0], ...corners.slice(1).reverse()];
    expect(checkBoundary(walkedBack)).toEqual(checkBoundary(corners));
  });
});

test('distances and the local plane agree with GeographicLib', () => {
  holds(fc.property(anyPlace, between(0, 360), between(0.1, 100000), ([lon, lat], azimuth, metres) => {
    const { lon2, lat2 } = WGS84.Direct(lat, lon, azimuth, metres);
    expect(Math.abs(distanceM([lon, lat], [lon2, lat2]) - metres)).toBeLessThan(0.02);
    const plane = localPlane([lon, lat]);
    const xy = plane.toXY([lon2, lat2]);
    expect(Math.abs(Math.hypot(...xy) / metres - 1)).toBeLessThan(3e-5);
    expect(metresApart(plane.toLonLat(xy), [lon2, lat2])).toBeLessThan(0.001);
  }));
});

test('coordinates round like their decimals do, also on a half', () => {
  holds(fc.property(fc.integer({ min: -18e8, max: 18e8 }), (tenths) => {
    const degrees = (tenths - (tenths % 5)) / 1e7;
    expect(roundCoordinate(degrees)).toBe(Number(degrees.toFixed(6)) + 0);
  }), 3000);
});
