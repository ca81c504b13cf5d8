import which from 'which';

const COMMAND_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome'];

/** Returns the absolute path of the browser in `CHROMIUM_PATH`, or else of the first one on `PATH`. */
export function findChromium(): string {
  const candidates = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : COMMAND_NAMES;
  const executablePath = candidates.map((candidate) => which.sync(candidate, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error(
      `Chromium was not found (tried ${candidates.join(', ')}). Install it on PATH, or set CHROMIUM_PATH to its executable.`,
    );
  }
  return executablePath;
}
