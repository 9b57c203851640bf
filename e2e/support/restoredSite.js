import { randomUUID } from 'node:crypto';
import { press, see, type } from './steps.js';

const PASSWORD = 'correct horse';
const FARMS_PER_PUSH = 200;

const post = async (url, body, token) => {
  const headers = { 'content-type': 'application/json', ...(token && { authorization: `Bearer ${token}` }) };
  const response = await fetch(url, { method: 'POST', headers, body: JSON.stringify(body) });
  if (!response.ok) throw new Error(await response.text());
  return response.json();
};

/** Backs up `farms`, each a second after the last, to a new account, and gives its e-mail. */
const backUp = async (rig, farms) => {
  const email = `${randomUUID()}@example.org`;
  const { token } = await post(`${rig.url}/auth/register`, { email, password: PASSWORD });
  const record = (fields, index = 0) => {
    const time = new Date(Date.UTC(2026, 2, 1) + index * 1000).toISOString();
    return {
      ...fields, id: randomUUID(), createdAt: time, updatedAt: time, deleted: false,
    };
  };
  const site = record({ name: 'North Ridge', country: 'GH' });
  const records = farms.map((farm, index) => record({ ...farm, siteId: site.id }, index));
  for (let start = 0; start < records.length; start += FARMS_PER_PUSH) {
    await post(`${rig.url}/sync/push`, { sites: [site], farms: records.slice(start, start + FARMS_PER_PUSH) }, token);
  }
  return email;
};

/**
 * Takes a new device to Sites, with North Ridge holding `farms`. No import has had the chance to tidy them.
 */
export const restoreSite = async (rig, page, farms) => {
  const email = await backUp(rig, farms);
  await press(page, 'Sign in');
  await type(page, 'E-mail', email);
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  for (const name of ['Sign in', 'Menu', 'Restore', 'Merge']) await press(page, name);
  await see(page, 'Merge the backup?');
  await press(page, 'Merge');
  await see(page, 'Restore finished');
  await press(page, 'Back');
};
