import Flatbush from 'flatbush';
import { longitudeNear } from '../longitudes';

// A plot at 180° sticks out of one side of the world and belongs on the other side too.
const WORLD_COPIES = [0, -1, 1];
const MAX_LATITUDE = 85.05;

/** Web Mercator, with the whole world as the square from 0 to 1. */
export const worldX = (lon) => lon / 360 + 0.5;
export const worldY = (lat) => {
  const radians = (Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, lat)) * Math.PI) / 180;
  return 0.5 - Math.atanh(Math.sin(radians)) / (2 * Math.PI);
};

export const projectPlot = ({
  id, tone, point, polygon,
}) => {
  const corners = polygon ?? [point];
  // Thousands of typed arrays would make each garbage collection long.
  const path = new Array(corners.length * 2);
  const plot = {
    id, tone, path, isPoint: !polygon, left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity,
  };
  corners.forEach(([lon, lat], index) => {
    const x = worldX(longitudeNear(lon, corners[0][0]));
    const y = worldY(lat);
    path[2 * index] = x;
    path[2 * index + 1] = y;
    plot.left = Math.min(plot.left, x);
    plot.right = Math.max(plot.right, x);
    plot.top = Math.min(plot.top, y);
    plot.bottom = Math.max(plot.bottom, y);
  });
  return plot;
};

/** Gives a search for the plots in a box. A plot's x plus its `shift` lies in the box's copy of the world. */
export const indexPlots = (plots) => {
  if (plots.length === 0) return () => [];
  const index = new Flatbush(plots.length);
  plots.forEach((plot) => index.add(plot.left, plot.top, plot.right, plot.bottom));
  index.finish();
  return (left, top, right, bottom) => [].concat(...WORLD_COPIES.map((shift) => index
    .search(left - shift, top, right - shift, bottom)
    .map((at) => ({ plot: plots[at], shift }))));
};
