import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, realpathSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

export type Prebuild = {
  /** A temporary copy of apps/mobile. */
  projectDirectory: string;
  /** The generated `android` or `ios` directory inside `projectDirectory`. */
  nativeDirectory: string;
  /** Reads a text file, relative to `nativeDirectory`. */
  readFile(relativePath: string): string;
  /** Returns the output of `expo-modules-autolinking resolve --json`. */
  resolveAutolinking<Resolution>(): Resolution;
  remove(): void;
};

const SOURCE_DIRECTORY = path.join(__dirname, '../..');
const WORKSPACE_DIRECTORY = path.join(SOURCE_DIRECTORY, '../..');
const UNCOPIED_PATHS = ['.expo', 'android', 'dist', 'ios', 'node_modules'];

/** Runs Expo CLI offline and returns its standard output. Throws with its standard error if it fails. */
export function runExpoCli(projectDirectory: string, cliArguments: string[], env: Record<string, string> = {}): string {
  return execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...cliArguments], {
    cwd: projectDirectory,
    env: { ...process.env, CI: '1', EXPO_NO_DOTENV: '1', EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1', ...env },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

/** Runs `expo prebuild` in a temporary copy, because it writes a native project and edits package.json. */
export function runPrebuild(platform: 'android' | 'ios'): Prebuild {
  const projectDirectory = realpathSync(mkdtempSync(path.join(tmpdir(), `prebuild-${platform}-`)));
  const nativeDirectory = path.join(projectDirectory, platform);
  const remove = (): void => rmSync(projectDirectory, { recursive: true });

  try {
    cpSync(SOURCE_DIRECTORY, projectDirectory, {
      recursive: true,
      filter: (sourcePath) => !UNCOPIED_PATHS.includes(path.relative(SOURCE_DIRECTORY, sourcePath)),
    });
    symlinkSync(
      path.join(WORKSPACE_DIRECTORY, 'node_modules'),
      path.join(projectDirectory, 'node_modules'),
      'junction',
    );
    runExpoCli(projectDirectory, ['prebuild', '--platform', platform, '--no-install']);
  } catch (error) {
    remove();
    throw error;
  }

  return {
    projectDirectory,
    nativeDirectory,
    readFile: (relativePath) => readFileSync(path.join(nativeDirectory, relativePath), 'utf8'),
    resolveAutolinking: () => {
      const autolinkingPlatform = platform === 'ios' ? 'apple' : platform;
      const cliArguments = [require.resolve('expo/bin/autolinking'), 'resolve', '-p', autolinkingPlatform, '--json'];
      return JSON.parse(execFileSync(process.execPath, cliArguments, { cwd: projectDirectory, encoding: 'utf8' }));
    },
    remove,
  };
}
