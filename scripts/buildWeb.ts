import {exportApp} from './expoCli';

console.log('Building the web app…');
void exportApp(['--platform', 'web', ...process.argv.slice(2)]);
