import {runExpo} from './expoCli';

void runExpo(['export', '--platform', 'web', ...process.argv.slice(2)]);
