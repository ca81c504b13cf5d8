import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import { getRequestListener } from '@hono/node-server';

import { createApp } from './app';
import { exitWithError } from './exit-with-error';
import { loadHolidayTable } from './holiday-table';
import { readSettings } from './settings';

const SHUTDOWN_TIMEOUT_MS = 5_000;

function startServer(): void {
  const settings = readSettings(process.env, path.join(import.meta.dirname, '../data'));
  const app = createApp(loadHolidayTable(settings.dataDirectory));
  const server = createServer(getRequestListener(app.fetch));

  function stopServer(): void {
    server.close();
    setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS).unref();
  }

  process.on('SIGINT', stopServer);
  process.on('SIGTERM', stopServer);
  server.on('error', exitWithError);
  server.listen(settings.port, settings.host, () => {
    const { address, family, port } = server.address() as AddressInfo;
    console.log(`Holiday server listening on http://${family === 'IPv6' ? `[${address}]` : address}:${port}`);
  });
}

try {
  startServer();
} catch (error) {
  exitWithError(error);
}
