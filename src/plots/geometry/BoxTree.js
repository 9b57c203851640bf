import { bandWith, passEachOther } from './band.js';

const LEAF_SIZE = 12;
// Under a millionth of a degree there is nothing left to tell apart.
const LEAST_HALF = 2 ** -20;

/** A square of the quadtree: the entries whose boxes start in it, and the box and band round them all. */
const square = (x, y, half) => ({
  x,
  y,
  half,
  west: Infinity,
  south: Infinity,
  east: -Infinity,
  north: -Infinity,
  band: null,
  entries: [],
  quarters: null,
});

const quarterOf = (node, x, y) => (x < node.x ? 0 : 1) + (y < node.y ? 0 : 2);

function childFor(node, { west, south }) {
  const { quarters } = node;
  const quarter = quarterOf(node, west, south);
  if (quarters[quarter] === null) {
    const half = node.half / 2;
    const x = node.x + (west < node.x ? -half : half);
    quarters[quarter] = square(x, node.y + (south < node.y ? -half : half), half);
  }
  return quarters[quarter];
}

function place(start, entry) {
  const {
    west, south, east, north, band,
  } = entry.box;
  let node = start;
  for (;;) {
    if (west < node.west) node.west = west;
    if (south < node.south) node.south = south;
    if (east > node.east) node.east = east;
    if (north > node.north) node.north = north;
    if (band) node.band = node.band ? bandWith(node.band, entry.box) : band;
    if (node.quarters === null) break;
    node = node.quarters[(west < node.x ? 0 : 1) + (south < node.y ? 0 : 2)] ?? childFor(node, entry.box);
  }
  const { entries } = node;
  entries.push(entry);
  if (entries.length > LEAF_SIZE && node.half > LEAST_HALF) {
    node.entries = null;
    node.quarters = [null, null, null, null];
    entries.forEach((held) => place(node, held));
  }
}

function searchLeaf(entries, west, south, east, north, test) {
  for (let index = 0, { length } = entries; index < length; index += 1) {
    const { box } = entries[index];
    if (box.west <= east && box.east >= west && box.south <= north && box.north >= south
      && test(entries[index])) return true;
  }
  return false;
}

/** `slanted` is the box searched for where bands can rule squares out, else null. */
function search(node, west, south, east, north, slanted, test) {
  const { quarters } = node;
  if (quarters === null) return searchLeaf(node.entries, west, south, east, north, test);
  // The nearest quarter first: there a search among stacked plots ends soonest.
  const first = (west < node.x ? 0 : 1) + (south < node.y ? 0 : 2);
  for (let index = first; index < first + 4; index += 1) {
    const child = quarters[index > 3 ? index - 4 : index];
    if (child !== null && child.west <= east && child.east >= west && child.south <= north
      && child.north >= south && (slanted === null || !passEachOther(slanted, child))
      && search(child, west, south, east, north, slanted, test)) return true;
  }
  return false;
}

/**
 * A spatial index of entries that have a `box` in degrees. Unlike the packed R-trees it takes changes,
 * and a search can stop early, which keeps a thousand plots on one spot from costing a million tests.
 * Either all the boxes in a tree have a band, or none.
 */
export class BoxTree {
  root = null;

  add(entry) {
    const { west, south } = entry.box;
    // On whole degrees, halving and doubling a square stay exact.
    this.root ??= square(Math.round(west), Math.round(south), 1);
    while (!this.covers(west, south)) this.growToward(west, south);
    place(this.root, entry);
  }

  covers(x, y) {
    const { root } = this;
    return !(x < root.x - root.half || x >= root.x + root.half
      || y < root.y - root.half || y >= root.y + root.half);
  }

  growToward(x, y) {
    const old = this.root;
    const { half } = old;
    const root = square(old.x + (x < old.x ? -half : half), old.y + (y < old.y ? -half : half), 2 * half);
    Object.assign(root, {
      west: old.west, south: old.south, east: old.east, north: old.north, band: old.band, entries: null,
    });
    root.quarters = [null, null, null, null];
    root.quarters[quarterOf(root, old.x, old.y)] = old;
    this.root = root;
  }

  remove(entry) {
    let node = this.root;
    while (node.quarters !== null) node = childFor(node, entry.box);
    node.entries.splice(node.entries.indexOf(entry), 1);
  }

  /** Tests the entries whose boxes touch `box`, also across 180°, until one passes. */
  some(box, test) {
    const { root } = this;
    if (root === null) return false;
    const {
      west, south, east, north,
    } = box;
    return search(root, west, south, east, north, box.band || root.band ? box : null, test)
      || (west + 360 <= root.east && search(root, west + 360, south, east + 360, north, null, test))
      || (east - 360 >= root.west && search(root, west - 360, south, east - 360, north, null, test));
  }

  /** The entries whose boxes touch `box`. */
  within(box) {
    const entries = new Set();
    this.some(box, (entry) => {
      entries.add(entry);
      return false;
    });
    return Array.from(entries);
  }
}
