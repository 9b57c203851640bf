import {
  chooseFile, confirmImport, press, tick, type,
} from './steps.js';

/** From a farm list, imports a file with the plots that are still to be mapped. */
export const importKeepingRefused = async (page, name, content) => {
  await press(page, 'Import');
  await chooseFile(page, name, content);
  await page.getByRole('button', { name: /^(Import [\d,]+ farms?|Nothing to import)$/ }).waitFor();
  const keep = page.getByRole('switch', { name: 'Keep plots still to be mapped' });
  if (await keep.count() > 0) await keep.click();
  await confirmImport(page);
};

/** From Sites, makes a cocoa lot from a list in a file, and opens it. */
export const createLot = async (page, name, list) => {
  await press(page, 'Lots');
  await press(page, 'New lot');
  await page.getByRole('textbox', { name: 'Lot name' }).click();
  await type(page, 'Lot name', name);
  await tick(page, 'Cocoa');
  await chooseFile(page, 'deliveries.csv', list);
  await page.getByText(/IDs? read$/).waitFor();
  await press(page, 'Save lot');
};

/** Waits until a cocoa lot shows these counts. */
export const seeCoverage = async (page, [covered, blocked, withoutCocoa, unknown]) => {
  for (const name of [`Covered: ${covered}`, `Blocked: ${blocked}`, `No cocoa: ${withoutCocoa}`, `Unknown: ${unknown}`]) {
    await page.getByRole('checkbox', { name, exact: true }).waitFor();
  }
};

export const placesIn = (text) => JSON.parse(text).features
  .map(({ properties }) => properties.ProductionPlace);
