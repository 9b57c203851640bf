import { runInSlices } from '../runInSlices';

const STEP = 200;

function* visitAll(items, visit) {
  for (let index = 0; index < items.length; index += 1) {
    visit(items[index]);
    if (index % STEP === STEP - 1) yield index / items.length;
  }
}

/** `items.forEach(visit)` that gives way to the screen. */
export const eachInSlices = (items, visit, signal) => runInSlices(visitAll(items, visit), { signal });

export const mapInSlices = async (items, change) => {
  const results = [];
  await eachInSlices(items, (item) => results.push(change(item)));
  return results;
};
