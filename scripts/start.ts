import { expo } from './expo';

expo(['start', '--web', '--dev-client', ...process.argv.slice(2)]);
