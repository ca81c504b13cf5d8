import path from 'node:path';

import * as v from 'valibot';

export type Settings = { host: string; port: number; dataDirectory: string };

export const DEFAULT_DATA_DIRECTORY = path.join(import.meta.dirname, '../data');

const portSchema = v.pipe(v.string(), v.digits(), v.transform(Number), v.maxValue(65_535));

/** Reads the settings from environment variables. A blank variable counts as unset. */
export function readSettings(environment: NodeJS.ProcessEnv, defaultDataDirectory: string): Settings {
  const port = v.safeParse(portSchema, environment.PORT?.trim() || '8787');
  if (!port.success) throw new RangeError(`PORT must be an integer from 0 to 65535; received ${environment.PORT}`);

  return {
    host: environment.HOST?.trim() || '127.0.0.1',
    port: port.output,
    dataDirectory: environment.HOLIDAY_DATA_DIRECTORY?.trim() || defaultDataDirectory,
  };
}
