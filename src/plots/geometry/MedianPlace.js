import { wrapLongitude } from './coordinates.js';

function countBelow(sorted, count, value) {
  let low = 0;
  let high = count;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (sorted[middle] < value) low = middle + 1;
    else high = middle;
  }
  return low;
}

function withValue(sorted, count, value) {
  let room = sorted;
  if (count === sorted.length) {
    room = new Float64Array(2 * count + 8);
    room.set(sorted);
  }
  const place = countBelow(room, count, value);
  room.copyWithin(place + 1, place, count);
  room[place] = value;
  return room;
}

function dropValue(sorted, count, value) {
  const place = countBelow(sorted, count, value);
  sorted.copyWithin(place, place + 1, count);
}

/** The median longitude and latitude of a changing set of farms. */
export class MedianPlace {
  constructor(farms) {
    this.count = farms.length;
    this.lons = new Float64Array(farms.map((farm) => farm.longitude)).sort();
    this.lats = new Float64Array(farms.map((farm) => farm.latitude)).sort();
    this.settle();
  }

  add(farm) {
    this.lons = withValue(this.lons, this.count, farm.longitude);
    this.lats = withValue(this.lats, this.count, farm.latitude);
    this.count += 1;
    this.settle();
  }

  remove(farm) {
    dropValue(this.lons, this.count, farm.longitude);
    dropValue(this.lats, this.count, farm.latitude);
    this.count -= 1;
    this.settle();
  }

  settle() {
    const { count, lons, lats } = this;
    const [low, high] = [Math.floor((count - 1) / 2), Math.floor(count / 2)];
    // Farms on the far side of the earth are counted from 0° eastward, so that 180° is no gap.
    const nearSide = countBelow(lons, count, 90) - countBelow(lons, count, -90);
    const first = nearSide < count / 2 ? countBelow(lons, count, 0) : 0;
    const [west, east] = [lons[(first + low) % count], lons[(first + high) % count]];
    const lon = wrapLongitude(west + wrapLongitude(east - west) / 2);
    /** [lon, lat], or null without farms. */
    this.place = count === 0 ? null : [lon, (lats[low] + lats[high]) / 2];
  }
}
