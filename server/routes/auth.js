import { checkCredentials, createAccount } from '../auth/accounts.js';
import { createAttemptCounter } from '../auth/attempts.js';
import { endSession, startSession } from '../auth/sessions.js';
import { ServerProblem } from '../errors.js';
import { isSignUpOpen } from '../queries/settings.js';

const TEXT = { type: 'string', maxLength: 1024 };
const CREDENTIALS = {
  type: 'object',
  required: ['email', 'password'],
  properties: { email: TEXT, password: TEXT, displayName: { ...TEXT, nullable: true } },
};

export const authRoutes = async (app, { db, isPublic }) => {
  const attempts = await createAttemptCounter(app);
  const limited = { schema: { body: CREDENTIALS }, preHandler: attempts.count };

  app.post('/auth/register', limited, async (request) => {
    if (!await isSignUpOpen(db, isPublic)) throw new ServerProblem('sign-up-closed');
    return startSession(db, await createAccount(db, request.body));
  });

  app.post('/auth/login', limited, async (request) => {
    const user = await checkCredentials(db, request.body);
    await attempts.forgive(request);
    return startSession(db, user);
  });

  app.register(async (bodiless) => {
    // Clients label an empty body in many ways, and none may keep a token alive.
    bodiless.removeAllContentTypeParsers();
    bodiless.addContentTypeParser('*', async () => null);
    bodiless.post('/auth/logout', async (request, reply) => {
      await endSession(db, request);
      return reply.code(204).send();
    });
  });
};
