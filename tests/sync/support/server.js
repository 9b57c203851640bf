import { fork } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { sqlite } from './databases';

const PASSED_ON = ['authorization', 'content-type'];

const forward = async (origin, request, body) => {
  const reply = await fetch(origin + request.url, {
    method: request.method,
    headers: Object.entries(request.headers).filter(([name]) => PASSED_ON.includes(name)),
    body: body.length > 0 ? body : undefined,
  });
  const retryAfter = reply.headers.get('retry-after');
  return { status: reply.status, text: await reply.text(), headers: retryAfter && { 'retry-after': retryAfter } };
};

/**
 * The real server behind a line that tests can spoil. `intercept(pass, call)` stands between the two:
 * `pass()` gets the server's reply, and returning nothing cuts the connection. `calls` lists what came by.
 */
export const startTestServer = async ({ database = sqlite(), ...options } = {}, into = {}) => {
  await database.empty();
  let child;
  let origin;

  const server = Object.assign(into, {
    calls: [],
    intercept: null,
    async start() {
      const settings = JSON.stringify({ ...options, ...database.options });
      child = fork(join(__dirname, 'serverProcess.js'), [settings], { execArgv: [] });
      [origin] = await once(child, 'message');
    },
    async kill() {
      if (child.kill('SIGKILL')) await once(child, 'exit');
    },
    async whileStopped(work) {
      await server.kill();
      await work();
      await server.start();
    },
    /** Starts again with an empty database. */
    rebuild: () => server.whileStopped(database.empty),
    takeCopy: () => server.whileStopped(database.copy),
    putBackCopy: () => server.whileStopped(database.putBack),
    /** Applies `intercept` to the nth call to `path` from now on. */
    onCall(path, nth, intercept) {
      let seen = 0;
      server.intercept = (pass, call) => {
        if (call.path === path) seen += 1;
        return call.path === path && seen === nth ? intercept(pass) : pass();
      };
    },
    pushes: () => server.calls.filter(({ path }) => path === '/sync/push').map(({ body }) => JSON.parse(body)),
    reset() {
      server.calls = [];
      server.intercept = null;
    },
  });

  const line = createServer(async (request, response) => {
    try {
      const body = await buffer(request);
      const call = { path: request.url.split('?')[0], body, authorization: request.headers.authorization };
      server.calls.push(call);
      const pass = () => forward(origin, request, body);
      const { status, text, headers } = await (server.intercept ? server.intercept(pass, call) : pass());
      response.writeHead(status, { 'content-type': 'application/json', ...headers }).end(text);
    } catch {
      response.destroy();
    }
  });
  await Promise.all([server.start(), once(line.listen(0, '127.0.0.1'), 'listening')]);

  return Object.assign(server, {
    url: `http://127.0.0.1:${line.address().port}`,
    async close() {
      line.closeAllConnections();
      line.close();
      await server.kill();
      await database.remove();
    },
  });
};

/** One server for all the tests of a file. */
export const serverForFile = () => {
  const server = {};
  beforeAll(() => startTestServer({}, server));
  afterAll(() => server.close());
  return server;
};

export const dropRequest = () => undefined;

export const dropReply = async (pass) => {
  await pass();
};
