import { AbortError } from '../../api/AbortError';
import { createClient } from '../../api/client';

/** Sign-in against our own server. A session is `{ token, user, serverUrl }`: its token goes nowhere else. */
export class AuthProvider {
  constructor(records) {
    this.records = records;
  }

  getSession() {
    return this.records.session();
  }

  /**
   * With a `displayName`, creates the account first. Where work without an owner is on show, `mayJoin(user)`
   * resolves to whether it becomes theirs. Nothing changes on the device once `signal` has fired.
   */
  async signIn({ serverUrl, ...credentials }, { signal, mayJoin = async () => true } = {}) {
    const client = createClient({ serverUrl }, signal);
    const { token, user } = await (credentials.displayName ? client.register : client.login)(credentials);
    try {
      const join = !this.records.showsUnownedWork() || await mayJoin(user);
      if (signal?.aborted) throw new AbortError();
      await this.records.beginSession({
        token, serverUrl, user: { ...user, signedInAt: new Date().toISOString() },
      }, join);
    } catch (error) {
      createClient({ serverUrl, token }).logout().catch(() => {});
      throw error;
    }
  }

  /** Works offline too. The account's records are hidden until it signs in again, unless `keepOnShow`. */
  async signOut({ keepOnShow = false } = {}) {
    await (keepOnShow ? this.records.leaveServer() : this.records.signOut());
    this.revokeTokens();
  }

  /** Tells each server of the sessions that have ended here. One that is out of reach is told next time. */
  revokeTokens() {
    return Promise.all(this.records.tokensToRevoke().map((session) => createClient(session).logout()
      .then(() => this.records.forgetToken(session.token))
      .catch(() => {})));
  }
}
