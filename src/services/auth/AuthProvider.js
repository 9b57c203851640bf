import { AbortError } from '../../api/AbortError';
import { createClient } from '../../api/client';

// The server has not judged the password.
const NO_VERDICT = ['unreachable', 'server-failed', 'bad-reply'];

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
  async signIn(details, { signal, mayJoin = async () => true } = {}) {
    const session = await this.askForSession(details, signal);
    try {
      const join = !this.records.showsUnownedWork() || await mayJoin(session.user);
      if (signal?.aborted) throw new AbortError();
      await this.records.beginSession({ ...session, password: details.password }, join);
    } catch (error) {
      if (session.token) createClient(session).logout().catch(() => {});
      throw error;
    }
  }

  /** With the server away, the last password gives a session without a token: it only shows the records. */
  async askForSession({ serverUrl, ...credentials }, signal) {
    const client = createClient({ serverUrl }, signal);
    try {
      const { token, user } = await (credentials.displayName ? client.register : client.login)(credentials);
      return { token, serverUrl, user: { ...user, signedInAt: new Date().toISOString() } };
    } catch (error) {
      const owner = this.records.hiddenOwner({ serverUrl, ...credentials });
      if (!owner || !NO_VERDICT.includes(error.code)) throw error;
      return { ...owner, token: null };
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
