import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { connect } from 'node:net';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import { test, type TestContext } from 'node:test';
import { setTimeout } from 'node:timers/promises';

import { createDataDirectory } from './fixtures';

const MAIN_PATH = path.join(import.meta.dirname, '../src/main.ts');
const HOLIDAYS_PATH = '/holidays?city=Melbourne&from=2027&to=2027';

function spawnServer(context: TestContext, environment = {}) {
  const child = spawn(process.execPath, ['--import', 'tsx', MAIN_PATH], {
    env: { ...process.env, HOST: '127.0.0.1', PORT: '0', ...environment },
  });
  context.after(() => child.kill('SIGKILL'));

  let output = '';
  child.stdout.on('data', (chunk) => (output += chunk));
  child.stderr.on('data', (chunk) => (output += chunk));
  return { child, result: once(child, 'close').then(([exitCode]) => ({ exitCode, output })) };
}

async function startServer(context: TestContext) {
  const server = spawnServer(context);
  const [firstLine] = await once(server.child.stdout, 'data');
  return { ...server, url: new URL(String(firstLine).match(/http:\S+/)[0]) };
}

async function waitUntilRefused(url: URL): Promise<void> {
  while (await fetch(url).catch(() => null)) await setTimeout(20);
}

test('the server answers on the address that it prints', async (context) => {
  const { url } = await startServer(context);

  const holidays = await (await fetch(new URL(HOLIDAYS_PATH, url))).json();

  assert.equal(holidays[1].name, 'Australia Day');
});

test('the server logs nothing about a request', async (context) => {
  const { child, url, result } = await startServer(context);

  await fetch(new URL(HOLIDAYS_PATH, url));
  await fetch(new URL('/holidays?city=Auckland&from=2027&to=2027', url));
  child.kill('SIGTERM');

  assert.equal((await result).output, `Holiday server listening on ${url.origin}\n`);
});

for (const signal of ['SIGTERM', 'SIGINT'] as const) {
  test(`${signal} ends the server with exit code 0`, async (context) => {
    const { child, result } = await startServer(context);

    child.kill(signal);

    assert.equal((await result).exitCode, 0);
  });
}

test('a request in progress at shutdown is answered', async (context) => {
  const { child, url } = await startServer(context);
  const socket = connect(Number(url.port), url.hostname);
  await once(socket, 'connect');
  socket.write(`GET ${HOLIDAYS_PATH} HTTP/1.1\r\nHost: ${url.host}\r\nConnection: close\r\n`);
  // This round trip ensures that the server has read the partial request.
  await fetch(new URL('/health', url));

  child.kill('SIGTERM');
  await waitUntilRefused(url);
  socket.write('\r\n');

  assert.match(await text(socket), /^HTTP\/1\.1 200 OK/);
});

test('an invalid table stops start-up with the file, line and cause', async (context) => {
  const dataDirectory = createDataDirectory(context, 'state: VIC\nsources: {}\nholidays: none\n');

  const { exitCode, output } = await spawnServer(context, { HOLIDAY_DATA_DIRECTORY: dataDirectory }).result;

  assert.equal(exitCode, 1);
  assert.match(output, /vic2\.yaml:3: holidays: .*Expected Array but received "none"\n$/);
});

test('a port in use stops start-up with the cause', async (context) => {
  const { url } = await startServer(context);

  const { exitCode, output } = await spawnServer(context, { PORT: url.port }).result;

  assert.equal(exitCode, 1);
  assert.match(output, /address already in use/);
});
