import { messageOf } from '@/utils/errors';

import { readSettings, type Settings } from './settings';

/** Runs a command with the environment's settings. If it fails, says why in a line and exits. */
export async function runCommand(
  failure: string,
  command: (settings: Settings) => Promise<void>,
): Promise<void> {
  try {
    await command(readSettings(process.env));
  } catch (error) {
    // Refused on both IPv6 and IPv4, a connection fails with a list and no message.
    const cause = error instanceof AggregateError ? error.errors[0] : error;
    console.error(`${failure}: ${messageOf(cause)}`);
    process.exit(1);
  }
}
