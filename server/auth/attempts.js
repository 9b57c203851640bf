import rateLimit from '@fastify/rate-limit';

import { ServerProblem } from '../errors.js';
import { tidyEmail } from './accounts.js';

const WINDOW_MS = 15 * 60 * 1000;

const addressOf = (request) => rateLimit.normalizeIP(request.ip);
const accountOf = (request) => tidyEmail(request.body.email);

// A whole cooperative may share one address, so the tight limit is per account at an address.
// It comes first: one person's retries then cannot use up what the others share.
const LIMITS = [
  { max: 10, keyGenerator: (request) => `${addressOf(request)} ${accountOf(request)}` },
  { max: 100, keyGenerator: accountOf },
  { max: 500, keyGenerator: addressOf },
];

/** `count` throws once a limit is passed; `forgive` takes back an attempt that succeeded. */
export const createAttemptCounter = async (app) => {
  await app.register(rateLimit, { global: false });
  const limiters = LIMITS.map((limit) => (
    app.createRateLimit({ ...limit, timeWindow: WINDOW_MS, cache: 50_000 })));

  return {
    async count(request, reply) {
      for (const limiter of limiters) {
        const { isExceeded, ttlInSeconds } = await limiter(request);
        if (isExceeded) {
          reply.header('retry-after', ttlInSeconds);
          throw new ServerProblem('too-many-attempts', Math.ceil(ttlInSeconds / 60));
        }
      }
    },
    forgive: (request) => Promise.all(limiters.map((limiter) => limiter(request, { refund: true }))),
  };
};
