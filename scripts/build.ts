import { expo } from './expo';
import { makeInstallable, writeWorker } from './offline';

const WEB = 'dist/web';

async function buildWeb(): Promise<void> {
  expo(['export', '--platform', 'web', '--output-dir', WEB], {
    // Relative links, lazy chunks' too, let the folder be served under any path.
    WEB_BASE_URL: '.',
    // With live bindings each export is a getter, and no default import waits for its first use.
    // Without them an exported variable must not be reassigned, which ESLint holds.
    EXPO_UNSTABLE_LIVE_BINDINGS: 'false',
  });
  makeInstallable(WEB);
  await writeWorker(WEB);
}

function buildNative(): void {
  // Hermes ships no compiler for Linux on Arm.
  const flags = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
  expo(['export', '-p', 'android', '-p', 'ios', '--output-dir', 'dist/native', ...flags]);
}

const only = process.argv[2];
if (only !== 'web') buildNative();
if (only !== 'native') void buildWeb();
