import { eachInSteps } from '../plots/steps';
import { runInSlices } from './runInSlices';

/** `items.forEach(visit)` that gives way to the screen. */
export const eachInSlices = (items, visit, signal) => runInSlices(eachInSteps(items, visit), { signal });

export const mapInSlices = async (items, change) => {
  const results = [];
  await eachInSlices(items, (item) => results.push(change(item)));
  return results;
};
