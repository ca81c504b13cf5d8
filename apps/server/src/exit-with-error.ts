/** Ends a command with the error's message alone: a stack trace would bury the file, line or setting at fault. */
export function exitWithError(error: unknown): never {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
}
