/**
 * The manifest names everything on the device: `{ accounts, current, token }`. Each account is
 * `{ id, owner, sites }`: `owner` is `{ user, serverUrl }`, or null until someone signs in, and
 * `sites` lists `[siteId, suffix of its summary key]`. The session's token belongs to the current account.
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

/**
 * An e-mail address under another user id is the same person on a new or rebuilt server. Since anyone
 * can run a server, a new address may claim only the records that are on show anyway.
 */
const accountFor = (manifest, { user, serverUrl }) => {
  const owned = manifest.accounts.filter(({ owner }) => owner);
  const mayClaim = ({ id, owner }) => owner.user.email === user.email
    && (id === manifest.current || owner.serverUrl === serverUrl);
  return owned.find(({ owner }) => owner.user.id === user.id)
    ?? owned.find(mayClaim)
    ?? manifest.accounts.find(({ owner }) => !owner);
};

/** The manifest once `session` has begun; `moved` says that its server may lack what was backed up before. */
export const signedIn = (manifest, { token, ...owner }) => {
  const known = accountFor(manifest, owner);
  const account = known ?? newAccount(manifest.accounts.length + 1);
  const accounts = known ? manifest.accounts : [...manifest.accounts, account];
  const before = account.owner ?? owner;
  return {
    manifest: withCurrentAccount({ accounts, current: account.id, token }, { owner }),
    moved: before.user.id !== owner.user.id || before.serverUrl !== owner.serverUrl,
  };
};
