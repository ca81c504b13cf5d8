const DEVELOPMENT_SERVER_PORT = 8787;

/**
 * Returns `configuredUrl`, which metro.config.ts requires of a release build. Without it, a development build uses
 * the holiday server on the computer that runs Metro; `metroHostUri` is that computer's `host:port`.
 */
export function getHolidayApiUrl(configuredUrl: string | undefined, metroHostUri = 'localhost'): string {
  return configuredUrl || `http://${new URL(`http://${metroHostUri}`).hostname}:${DEVELOPMENT_SERVER_PORT}`;
}
