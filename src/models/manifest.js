import { digest } from '../plots/farm/digest.js';

/**
 * The manifest names everything on the device: `{ accounts, current, token, toRevoke }`. Each account is
 * `{ id, owner, passwordCheck, sites, lots }`: `owner` is `{ user, serverUrl }`, or null for the work done
 * while signed out, and `sites` and `lots` list `[id, suffix of its key]`. The session's token belongs to the
 * current account. `toRevoke` lists the `{ token, serverUrl }` of ended sessions that their server has not
 * heard of.
 */
const newAccount = (id) => ({ id, owner: null, sites: [] });

export const firstManifest = () => ({ accounts: [newAccount(1)], current: 1, token: null });

export const currentAccount = (manifest) => manifest.accounts.find(({ id }) => id === manifest.current);

export const withCurrentAccount = (manifest, changes) => ({
  ...manifest,
  accounts: manifest.accounts.map((account) => (
    account.id === manifest.current ? { ...account, ...changes } : account
  )),
});

export const sessionOf = (manifest) => (
  manifest.token ? { ...currentAccount(manifest).owner, token: manifest.token } : null
);

/** Puts `account` on show, or without one a new account. */
const showing = (manifest, account) => {
  if (account) return { ...manifest, current: account.id };
  const added = newAccount(manifest.accounts.length + 1);
  return { ...manifest, accounts: [...manifest.accounts, added], current: added.id };
};

/** The manifest with no session, and its token listed to be revoked. The records stay on show. */
export const withoutSession = (manifest) => {
  const { token, serverUrl } = sessionOf(manifest) ?? {};
  if (!token) return manifest;
  return { ...manifest, token: null, toRevoke: [...manifest.toRevoke ?? [], { token, serverUrl }] };
};

/** The manifest with no session, and only the work that has no owner on show. */
export const signedOut = (manifest) => (
  showing(withoutSession(manifest), manifest.accounts.find(({ owner }) => !owner))
);

// Short on purpose: one guess in 46,656 fits, too few to try by hand and too many to give the password away.
const checkOf = (user, password) => digest(`${user.id} ${password}`, 3);

const fitsPassword = ({ owner, passwordCheck }, password) => passwordCheck === checkOf(owner.user, password);

const accountsOfEmail = ({ accounts }, email) => accounts.filter(({ owner }) => owner?.user.email === email);

/** The owner of hidden records who last signed in here with this e-mail and password, if there is one. */
export const hiddenOwner = (manifest, { email, password, serverUrl }) => {
  const owners = accountsOfEmail(manifest, email.toLowerCase())
    .filter((account) => account.id !== manifest.current && fitsPassword(account, password))
    .map(({ owner }) => owner);
  return owners.find((owner) => owner.serverUrl === serverUrl) ?? owners[0];
};

/**
 * An e-mail address under another user id is the same person on a new or rebuilt server. Since anyone can
 * run a server, a new address claims hidden records only with their password.
 */
const accountOf = (manifest, { user, serverUrl }, password) => {
  const mayClaim = (account) => account.id === manifest.current || account.owner.serverUrl === serverUrl
    || fitsPassword(account, password);
  return manifest.accounts.find(({ owner }) => owner?.user.id === user.id)
    ?? accountsOfEmail(manifest, user.email).find(mayClaim);
};

const listsOf = (...accounts) => ({
  sites: accounts.flatMap(({ sites }) => sites), lots: accounts.flatMap(({ lots = [] }) => lots),
});

/**
 * The manifest once `session` has begun. With `join`, work on show that has no owner goes to its user.
 * `merged` says that this work now belongs under another account's keys, and `moved` that the session's
 * server may lack what was backed up before.
 */
export const signedIn = (manifest, { token, password, ...owner }, join) => {
  const shown = currentAccount(manifest);
  const joining = join && !shown.owner ? shown : null;
  const known = accountOf(manifest, owner, password);
  const merged = Boolean(known && joining);

  const left = withCurrentAccount(withoutSession(manifest), merged ? listsOf() : {});
  const passwordCheck = checkOf(owner.user, password);
  const changes = { owner, passwordCheck, ...(merged && listsOf(known, joining)) };
  const before = known?.owner ?? owner;
  return {
    manifest: withCurrentAccount({ ...showing(left, known ?? joining), token }, changes),
    merged,
    moved: before.user.id !== owner.user.id || before.serverUrl !== owner.serverUrl,
  };
};
