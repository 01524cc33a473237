import { fork } from 'node:child_process';

import { DEFAULT_PORT } from '@/domain/sync/protocol';

import { expo } from './expo';

// The server stops when this process ends. If it cannot start, it says why, and the app runs alone.
const server = fork('server/main.ts', {
  execArgv: ['--require', 'tsx/cjs'],
  stdio: ['ignore', 'inherit', 'inherit', 'ipc'],
});
expo(['start', '--web', '--dev-client', ...process.argv.slice(2)], {
  EXPO_PUBLIC_SERVER_PORT: process.env.PORT || String(DEFAULT_PORT),
});
server.kill();
