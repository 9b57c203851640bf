import { signedInUserId } from '../auth/sessions.js';
import { MAX_PUSH_BYTES } from '../limits.js';
import { pullRecords } from '../sync/pull.js';
import { pushRecords } from '../sync/push.js';

const RECORDS = { type: 'array', default: [] };
const BATCH = { type: 'object', properties: { sites: RECORDS, farms: RECORDS } };

const DIGITS = { type: 'string', pattern: '^\\d{0,16}$' };
const POSITION = { type: 'object', properties: { since: { type: 'string' }, cursor: DIGITS, limit: DIGITS } };

export const syncRoutes = async (app, { db }) => {
  app.decorateRequest('userId', null);
  // On request, so that a stranger's body is never parsed.
  app.addHook('onRequest', async (request, reply) => {
    reply.header('cache-control', 'no-store');
    request.setDecorator('userId', await signedInUserId(db, request));
  });

  app.post('/sync/push', { bodyLimit: MAX_PUSH_BYTES, schema: { body: BATCH } }, (request) => (
    pushRecords(db, request.userId, request.body)));

  app.get('/sync/pull', { schema: { querystring: POSITION } }, (request) => (
    pullRecords(db, request.userId, request.query)));
};
