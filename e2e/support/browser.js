import { existsSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { delimiter, join, resolve } from 'node:path';
import { chromium } from 'playwright-core';
import { startServer } from '../../server/start.js';

export const PHONE = { width: 360, height: 640 };
export const DESK = { width: 1280, height: 800 };

const BROWSER_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const QUIET_FLAGS = [
  '--disable-gpu', '--disable-quic', '--no-first-run', '--disable-background-networking',
  '--disable-component-update', '--disable-sync',
];

const findChromium = () => {
  const onPath = process.env.PATH.split(delimiter)
    .flatMap((folder) => BROWSER_NAMES.map((name) => join(folder, name)));
  const found = process.env.CHROMIUM ?? onPath.find((path) => existsSync(path));
  if (!found) throw new Error('Install Chromium, or set CHROMIUM to its path.');
  return found;
};

/**
 * The real server on loopback with the built app, and a browser to visit it. Each `openDevice` is a
 * fresh install; its `requests` and `errors` collect every address asked for and every uncaught error.
 */
export const startRig = async ({ flags = [], ...serverOptions } = {}) => {
  const dataDir = mkdtempSync(join(tmpdir(), 'farmtrace-e2e-'));
  const server = await startServer({ dataDir, appDir: resolve(process.env.APP_DIR ?? 'dist'), ...serverOptions });
  const browser = await chromium.launch({ executablePath: findChromium(), args: [...QUIET_FLAGS, ...flags] });

  const openDevice = async (contextOptions = {}) => {
    const context = await browser.newContext({ viewport: PHONE, locale: 'en-GB', ...contextOptions });
    context.setDefaultTimeout(20000);
    const requests = [];
    const errors = [];
    context.on('request', (request) => requests.push(request.url()));
    context.on('weberror', (failure) => errors.push(failure.error()));
    const page = await context.newPage();
    await page.goto(server.url);
    return {
      context, page, requests, errors,
    };
  };

  const close = async () => {
    await browser.close();
    await server.close();
    rmSync(dataDir, { recursive: true, force: true });
  };
  return { url: server.url, openDevice, close };
};
