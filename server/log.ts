/** Only the stack is written: an error's other properties can hold a request or a row. */
export function logFault(what: string, error: unknown): void {
  const detail = error instanceof Error ? error.stack : String(error);
  console.error(`${new Date().toISOString()} ${what} failed: ${detail}`);
}
