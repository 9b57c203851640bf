import { eachInSteps } from '../../steps.js';

export const idStartOf = (farm) => farm.id.slice(0, 8);

/** What the EU file calls a plot, and so what a buyer's message quotes. */
export const productionPlaceOf = (farm, siteName) => (
  farm.plotId ?? `${farm.village ?? siteName} ${idStartOf(farm)}`
);

// For each way of naming producers: the name, and what tells apart those who share it.
const NAMINGS = {
  name: {
    nameOf: (farm) => farm.farmerName,
    detailOf: (farm) => farm.memberId,
  },
  'member-id': {
    // Names were not wanted, so a plot without a member ID stands for its own producer.
    nameOf: (farm, siteName) => farm.memberId ?? productionPlaceOf(farm, siteName),
    detailOf: (farm, siteName) => siteName,
  },
};

/**
 * Makes the function from a farm to its ProducerName. Namesakes are looked for in the whole `register`, so
 * that a member has the same name in every file.
 */
export function* producerNamer(register, siteNameOf, producerNames = 'name') {
  const { nameOf, detailOf } = NAMINGS[producerNames];
  const firstDetails = new Map();
  const shared = new Set();
  yield* eachInSteps(register, (farm) => {
    const name = nameOf(farm, siteNameOf(farm)).toLowerCase();
    const detail = detailOf(farm, siteNameOf(farm))?.toLowerCase();
    if (!firstDetails.has(name)) firstDetails.set(name, detail);
    else if (firstDetails.get(name) !== detail) shared.add(name);
  });
  return (farm) => {
    const name = nameOf(farm, siteNameOf(farm));
    const detail = shared.has(name.toLowerCase()) && detailOf(farm, siteNameOf(farm));
    return detail ? `${name} (${detail})` : name;
  };
}
