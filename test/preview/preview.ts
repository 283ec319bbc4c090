import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { join } from 'node:path';

import { chromium } from 'playwright-core';
import which from 'which';

const OFFLINE = { CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

async function freePort(): Promise<number> {
  const server = createServer().listen(0, 'localhost');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  server.close();
  return port;
}

/** Runs `npm run dev` until `stop` is called. */
export async function servePreview() {
  const port = await freePort();
  const server = spawn('npm', ['run', 'dev', '--', '--localhost', '--port', String(port)], {
    cwd: join(__dirname, '../..'),
    env: { ...process.env, ...OFFLINE, NODE_ENV: 'development' },
    detached: true,
  });

  let output = '';
  await new Promise<void>((resolve, reject) => {
    server.stderr.on('data', (text) => (output += text));
    server.stdout.on('data', (text) => String(text).includes('Waiting on') && resolve());
    server.on('exit', () => reject(new Error(`The dev server stopped.\n${output}`)));
  });
  return { url: `http://localhost:${port}`, stop: () => process.kill(-server.pid!) };
}

export async function launchChromium() {
  const executablePath = process.env.CHROMIUM ?? (await which('chromium', { nothrow: true }));
  if (!executablePath) throw new Error('Put chromium on PATH, or set CHROMIUM to its executable.');
  // Skia's canvases need WebGL, which a machine without a GPU has only in software.
  return chromium.launch({
    executablePath,
    args: ['--enable-unsafe-swiftshader', '--disable-quic'],
  });
}
