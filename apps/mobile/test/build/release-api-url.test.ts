import { tmpdir } from 'node:os';
import path from 'node:path';

import { runExpoCli } from './run-prebuild';

const PROJECT_DIRECTORY = path.join(__dirname, '../..');
const OUTPUT_PATH = path.join(tmpdir(), 'unwritten.bundle');
const EXPECTED_MESSAGE = 'EXPO_PUBLIC_HOLIDAY_API_URL must be the https:// address of the holiday server';

/** Runs the command through which Gradle, Xcode and EAS bundle a release. */
function bundleRelease(apiUrl) {
  const cliArguments = ['export:embed', '--platform', 'android', '--dev', 'false', '--bundle-output', OUTPUT_PATH];
  return runExpoCli(PROJECT_DIRECTORY, cliArguments, { EXPO_PUBLIC_HOLIDAY_API_URL: apiUrl });
}

test.each([undefined, 'http://holidays.example.com', 'holidays.example.com'])(
  'a native release build with the holiday URL %s fails',
  (apiUrl) => {
    expect(() => bundleRelease(apiUrl)).toThrow(EXPECTED_MESSAGE);
  },
);
