import { readFileSync, writeFileSync } from 'node:fs';

import { expo } from './expo';

function buildWeb(): void {
  expo('export', '--platform', 'web', '--output-dir', 'dist/web');
  // Relative links let the folder be served under any path.
  const page = 'dist/web/index.html';
  writeFileSync(page, readFileSync(page, 'utf8').replace(/(src|href)="\//g, '$1="./'));
}

function buildNative(): void {
  // Hermes ships no compiler for Linux on Arm.
  const flags = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
  expo('export', '-p', 'android', '-p', 'ios', '--output-dir', 'dist/native', ...flags);
}

const only = process.argv[2];
if (only !== 'native') buildWeb();
if (only !== 'web') buildNative();
