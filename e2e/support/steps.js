import { readFileSync } from 'node:fs';

export const button = (page, name) => page.getByRole('button', { name, exact: true });

export const press = (page, name) => button(page, name).click();

export const tick = (page, name) => page.getByRole('checkbox', { name, exact: true }).click();

export const figure = (page, name) => page.getByRole('checkbox', { name, exact: true }).waitFor();

export const type = (page, label, text) => page.getByRole('textbox', { name: label, exact: true }).fill(text);

export const choose = (page, label, option) => page.getByRole('combobox', { name: label, exact: true })
  .selectOption({ label: option });

export const chooseCountry = async (page, label, country) => {
  await press(page, new RegExp(`^${label}:`));
  await page.getByRole('dialog').getByRole('searchbox').fill(country);
  await press(page, new RegExp(`^${country},`));
};

/** Waits until this text is on the screen in front. */
export const see = (page, text) => page.getByText(text, { exact: true })
  .filter({ visible: true }).first().waitFor();

export const continueOffline = async (page) => {
  await press(page, 'Continue offline');
  await see(page, 'No sites yet');
};

/** From any "Sign in" button. With a `name` it creates the account. */
export const signIn = async (page, email, name, answer) => {
  await press(page, 'Sign in');
  if (name) {
    await press(page, 'New here? Create an account');
    await type(page, 'Your name', name);
  }
  await type(page, 'E-mail', email);
  await page.getByLabel('Password', { exact: true }).fill('correct horse');
  await press(page, name ? 'Create account' : 'Sign in');
  if (answer) await press(page, answer);
  await see(page, /^Signed in as/);
};

/** From Sites, creates a site and returns to Sites. `fields` maps labels to text. */
export const createSite = async (page, name, fields = {}) => {
  await press(page, 'Create site');
  for (const [label, text] of Object.entries({ 'Site name': name, ...fields })) await type(page, label, text);
  await press(page, 'Save site');
  await button(page, new RegExp(`^${name},`)).waitFor();
};

export const openSite = async (page, name) => {
  await press(page, new RegExp(`^${name},`));
  await button(page, 'Add farm').waitFor();
};

/** From a first launch to the empty farm list of a new site. */
export const startInSite = async (page, name = 'North Ridge') => {
  await continueOffline(page);
  await createSite(page, name);
  await openSite(page, name);
};

/** On the Import screen, picks a file with this content. */
export const chooseFile = async (page, name, content) => {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, 'Choose file')]);
  await chooser.setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
};

/** From a preview, imports and returns to the farm list. */
export const confirmImport = async (page) => {
  await press(page, /^Import [\d,]+ farms?$/);
  await press(page, 'Show farms');
  await button(page, 'Map').waitFor();
};

/** From a farm list, imports a file that needs no choices. */
export const importFile = async (page, name, content) => {
  await press(page, 'Import');
  await chooseFile(page, name, content);
  await confirmImport(page);
};

/** Presses a button and gives the `count` files that the browser then saves. */
export const download = async (page, name, count = 1) => {
  const saved = [];
  const all = page.waitForEvent('download', (file) => saved.push(file) === count);
  await press(page, name);
  await all;
  return Promise.all(saved.map(async (file) => {
    const path = await file.path();
    return { name: file.suggestedFilename(), path, text: readFileSync(path, 'utf8') };
  }));
};
