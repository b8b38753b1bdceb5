import {serveDirectory} from './staticServer';

const {E2E_DIST = 'dist', E2E_PORT = '0'} = process.env;

void serveDirectory(E2E_DIST, Number(E2E_PORT)).then(({url}) => {
  console.log(`Serving ${E2E_DIST} at ${url}`);
});
