import { spawnSync } from 'node:child_process';

/** Runs the Expo CLI without its calls to Expo's servers, and exits if it fails. */
export function expo(args: string[], env: Record<string, string> = {}): void {
  const { status } = spawnSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    stdio: 'inherit',
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...process.env, ...env },
  });
  if (status !== 0) process.exit(status ?? 1);
}
