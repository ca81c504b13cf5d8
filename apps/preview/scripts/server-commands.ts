import path from 'node:path';

export type ServerCommand = { command: string; cwd: string; env: Record<string, string> };

const PREVIEW_DIRECTORY = path.resolve(__dirname, '..');
export const REPOSITORY_DIRECTORY = path.resolve(PREVIEW_DIRECTORY, '../..');

/** Returns the port in the environment variable `name`, or `defaultPort` if it is unset or empty. */
export function readPort(name: string, defaultPort: number): number {
  const text = process.env[name];
  if (!text) return defaultPort;

  const port = Number(text);
  if (!Number.isInteger(port) || port < 1 || port > 65_535) {
    throw new RangeError(`${name} must be an integer from 1 to 65535; received "${text}"`);
  }
  return port;
}

export function getHolidayServerCommand(port: number): ServerCommand {
  return { command: 'npm run server', cwd: REPOSITORY_DIRECTORY, env: { PORT: String(port) } };
}

/** `command` runs the Expo CLI on the preview, without network access, for a holiday server on `holidayServerPort`. */
export function getPreviewCommand(command: string, holidayServerPort: number): ServerCommand {
  return {
    command,
    cwd: PREVIEW_DIRECTORY,
    env: {
      // Expo's dev server calls Promise.withResolvers, which Node 20 lacks.
      NODE_OPTIONS: `${process.env.NODE_OPTIONS ?? ''} --require promise.withresolvers/auto`,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_HOLIDAY_API_URL: `http://localhost:${holidayServerPort}`,
    },
  };
}
