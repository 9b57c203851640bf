import { createClient } from '../../api/client';

/** Sign-in against our own server. A session is `{ token, user, serverUrl }`: its token goes nowhere else. */
export class AuthProvider {
  constructor(records) {
    this.records = records;
  }

  getSession() {
    return this.records.session();
  }

  /** With a `displayName`, creates the account first. */
  async signIn({ serverUrl, ...credentials }) {
    const client = createClient({ serverUrl });
    const { token, user } = await (credentials.displayName ? client.register : client.login)(credentials);
    await this.records.beginSession({
      token, serverUrl, user: { ...user, signedInAt: new Date().toISOString() },
    });
  }

  /** Works offline too, and keeps the records. The server is told if it can be reached. */
  async signOut() {
    const session = this.getSession();
    if (!session) return;
    await this.records.endSession(session.token);
    createClient(session).logout().catch(() => {});
  }
}
