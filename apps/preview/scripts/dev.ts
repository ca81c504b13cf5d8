import concurrently from 'concurrently';

import { getHolidayServerCommand, getPreviewCommand, readPort } from './server-commands';

const holidayServerPort = readPort('PORT', 8787);
const previewPort = readPort('PREVIEW_PORT', 8081);

console.log(`
  Preview          http://localhost:${previewPort}
  Holiday server   http://localhost:${holidayServerPort}

  The first page load builds the bundle. Press Ctrl-C to stop both.
`);

const { result } = concurrently(
  [
    { name: 'server', ...getHolidayServerCommand(holidayServerPort) },
    { name: 'preview', ...getPreviewCommand(`expo start --localhost --port ${previewPort}`, holidayServerPort) },
  ],
  { killOthersOn: ['failure', 'success'], prefixColors: ['green', 'yellow'] },
);

// concurrently has already printed the output and exit code of the command that failed.
result.catch(() => (process.exitCode = 1));
