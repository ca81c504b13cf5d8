import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { getRequestListener } from '@hono/node-server';

import { createApp } from './app';
import { exitWithError } from './exit-with-error';
import { loadHolidayTable } from './holiday-table';
import { DEFAULT_DATA_DIRECTORY, readSettings } from './settings';

const SHUTDOWN_TIMEOUT_MS = 5_000;

function startServer(): void {
  const settings = readSettings(process.env, DEFAULT_DATA_DIRECTORY);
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
