import axios from 'axios';
import { AbortError } from './AbortError';
import { ApiError } from './ApiError';
import { readServerAddress } from './serverAddress';

const SIGN_IN_TIMEOUT_MS = 30000;
const SYNC_TIMEOUT_MS = 120000;
const PULL_LIMIT = 250;

const failureOf = (error) => {
  if (axios.isCancel(error)) return new AbortError();
  const { status, data, headers } = error.response ?? {};
  // A reply that breaks off has a status too.
  if (!(status >= 400)) return new ApiError('unreachable', error.message);
  if (status >= 500) return new ApiError('server-failed', error.message);
  if (status === 401 && data?.code !== 'wrong-credentials') return new ApiError('unauthorized');
  return Object.assign(new ApiError(data?.code ?? 'bad-reply', data?.message), {
    retryAfterS: Number(headers['retry-after']),
  });
};

const hasRecords = (reply) => Array.isArray(reply?.sites) && Array.isArray(reply.farms);

/** The calls to one server. Each failure is an ApiError, or an AbortError once `signal` has fired. */
export const createClient = ({ serverUrl, token }, signal) => {
  // A hotspot's sign-in page answers anything with 200, so each reply's shape is checked.
  const send = async (request, isExpected) => {
    const { url, problem } = readServerAddress(serverUrl);
    if (problem) throw new ApiError(problem);
    const response = await axios({
      method: 'post',
      baseURL: url,
      headers: token ? { Authorization: `Bearer ${token}` } : {},
      timeout: token ? SYNC_TIMEOUT_MS : SIGN_IN_TIMEOUT_MS,
      signal,
      ...request,
    }).catch((error) => {
      throw failureOf(error);
    });
    if (!isExpected(response.data)) throw new ApiError('bad-reply');
    return response.data;
  };

  const beginSession = (url, data) => send({ url, data }, (reply) => reply?.token && reply.user?.id);

  return {
    login: (credentials) => beginSession('/auth/login', credentials),
    register: (details) => beginSession('/auth/register', details),
    logout: () => send({ url: '/auth/logout', data: {} }, () => true),

    push(records) {
      const isExpected = (reply) => Array.isArray(reply?.accepted) && Array.isArray(reply.rejected)
        && hasRecords(reply.newer) && Array.isArray(reply.newer.lots);
      return send({ url: '/sync/push', data: records }, isExpected);
    },

    /** `position` is `{ cursor, mark, limit }`. */
    async pull(position) {
      const request = { method: 'get', url: '/sync/pull', params: { limit: PULL_LIMIT, ...position } };
      const page = await send(request, hasRecords);
      if (!page.mark) throw new ApiError('server-outdated');
      return page;
    },

    listPieces: async (lotId) => (
      (await send({ method: 'get', url: `/sync/pieces/${lotId}` }, (reply) => Array.isArray(reply?.ids))).ids
    ),

    pushPiece: (lotId, id, text) => (
      send({ url: `/sync/pieces/${lotId}/${id}`, data: { text } }, (reply) => reply?.id === id)
    ),

    async pullPiece(lotId, id) {
      const request = { method: 'get', url: `/sync/pieces/${lotId}/${id}` };
      return (await send(request, (reply) => typeof reply?.text === 'string')).text;
    },
  };
};
