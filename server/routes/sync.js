import { ID_PATTERN } from '../../src/models/ids.js';
import { signedInUserId } from '../auth/sessions.js';
import { ServerProblem } from '../errors.js';
import { MAX_PUSH_BYTES, MAX_RECORD_BYTES } from '../limits.js';
import { findPiece, listPieces } from '../queries/pieces.js';
import { storePiece } from '../sync/pieces.js';
import { pullRecords } from '../sync/pull.js';
import { pushRecords } from '../sync/push.js';

const DIGITS = { type: 'string', pattern: '^\\d{0,16}$' };
const ID = { type: 'string', pattern: ID_PATTERN.source };
const RECORDS = { type: 'array', default: [] };

const objectOf = (properties, required) => ({ type: 'object', properties, required });

const BATCH = objectOf({
  sites: RECORDS, farms: RECORDS, lots: RECORDS, mark: DIGITS,
}, []);
const POSITION = objectOf({
  since: { type: 'string' }, cursor: DIGITS, limit: DIGITS, mark: DIGITS,
}, []);
const PIECE = { params: objectOf({ lotId: ID, id: ID }, []) };
const PIECE_TEXT = objectOf({ text: { type: 'string' } }, ['text']);

const sendJson = (reply, text) => reply.type('application/json; charset=utf-8').send(text);

export const syncRoutes = async (app, { db, quotaMb }) => {
  app.decorateRequest('userId', null);
  // On request, so that a stranger's body is never parsed.
  app.addHook('onRequest', async (request, reply) => {
    reply.header('cache-control', 'no-store');
    request.setDecorator('userId', await signedInUserId(db, request));
  });

  app.post('/sync/push', { bodyLimit: MAX_PUSH_BYTES, schema: { body: BATCH } }, async (request, reply) => (
    sendJson(reply, await pushRecords(db, request.userId, request.body, quotaMb))));

  app.get('/sync/pull', { schema: { querystring: POSITION } }, async (request, reply) => (
    sendJson(reply, await pullRecords(db, request.userId, request.query))));

  app.get('/sync/pieces/:lotId', { schema: PIECE }, async ({ userId, params }) => (
    { ids: [...(await listPieces(db, userId, params.lotId)).keys()] }));

  app.get('/sync/pieces/:lotId/:id', { schema: PIECE }, async ({ userId, params }, reply) => {
    const piece = await findPiece(db, userId, params.lotId, params.id);
    if (!piece) throw new ServerProblem('not-found');
    return sendJson(reply, piece.body);
  });

  const options = { bodyLimit: MAX_RECORD_BYTES, schema: { ...PIECE, body: PIECE_TEXT } };
  app.post('/sync/pieces/:lotId/:id', options, async ({ userId, params, body }) => {
    await storePiece(db, userId, { ...params, text: body.text }, quotaMb);
    return { id: params.id };
  });
};
