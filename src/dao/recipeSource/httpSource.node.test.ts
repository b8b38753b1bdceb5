import {once} from 'node:events';
import {createServer, type IncomingMessage, type RequestListener, type Server} from 'node:http';
import type {AddressInfo} from 'node:net';
import {MAX_REPLY_BYTES} from '../../domain/online/limits';
import {readReply} from '../../domain/online/reply';
import {fetchPhoto} from './fetchPhoto';
import {createHttpSource} from './httpSource';

const SOUP = {id: 's1', title: 'Crème', instructions: 'Simmer.', ingredients: [{name: 'leek'}]};
const SHORT_LIMIT_MS = 200;

let server: Server;

const serve = async (listener: RequestListener): Promise<string> => {
  server = createServer(listener).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
};

const close = (): Promise<unknown> =>
  new Promise((resolve) => {
    server.close(resolve);
    server.closeAllConnections();
  });

const fetchFrom = async (listener: RequestListener, limitMs?: number): Promise<unknown[]> =>
  createHttpSource(await serve(listener), limitMs).fetchRecipes('dinner');

const replying =
  (body: string, status = 200): RequestListener =>
  (_, response) =>
    response.writeHead(status).end(body);

afterEach(close);

test('asks for the meal type, and says nothing about the user', async () => {
  const requests: IncomingMessage[] = [];
  const url = await serve((request, response) => {
    requests.push(request);
    response.writeHead(200, {'Set-Cookie': 'visitor=1'}).end(JSON.stringify([SOUP]));
  });
  const source = createHttpSource(`${url}/v1/`);
  await source.fetchRecipes('lunch');
  await expect(source.fetchRecipes('drink')).resolves.toEqual([SOUP]);
  expect(requests[1]?.url).toBe('/v1/recipes?mealType=drink');
  expect(requests[1]?.headers['cache-control']).toContain('no-store');
  expect(Object.keys(requests[1]?.headers ?? {}).join()).not.toMatch(/cookie|auth|referer|x-/);
});

test.each([
  ['no records', '[]', []],
  ['a byte order mark', `\ufeff${JSON.stringify([SOUP])}`, [SOUP]],
  ['2,000 records', JSON.stringify(Array(2000).fill(0)), Array(2000).fill(0)],
])('accepts %s', async (_name, body, records) => {
  await expect(fetchFrom(replying(body))).resolves.toEqual(records);
});

test('waits for a slow reply', async () => {
  const slowly: RequestListener = (_request, response) => {
    response.write('[');
    setTimeout(() => response.end(']'), 50);
  };
  await expect(fetchFrom(slowly)).resolves.toEqual([]);
});

test('leaves duplicate ids to the reader', async () => {
  const records = await fetchFrom(replying(JSON.stringify([SOUP, SOUP])));
  expect([...readReply(records)].map((item) => 'record' in item)).toEqual([true, false]);
});

test.each<[string, RequestListener]>([
  ['never answers', () => {}],
  [
    'drips for ever',
    (_request, response) => {
      const drip = setInterval(() => response.write(' '), 20);
      response.on('close', () => clearInterval(drip));
    },
  ],
])('gives up on a server that %s', async (_name, listener) => {
  await expect(fetchFrom(listener, SHORT_LIMIT_MS)).rejects.toThrow('No full reply came within');
});

test.each<[string, RequestListener, string]>([
  ['a server error', replying('[]', 500), 'status 500'],
  [
    'a redirect',
    (_request, response) => response.writeHead(302, {Location: '/new'}).end(),
    'status 302',
  ],
  ['HTML', replying('<html>\n<h1>Sign in</h1>'), 'not JSON'],
  ['an empty body', replying(''), 'it is empty'],
  ['an object', replying('{"recipes": []}'), 'not a JSON array'],
  ['JSON that stops short', replying('[{"id": "s'), 'not JSON'],
  [
    'a connection that is cut',
    (_request, response) =>
      response.writeHead(200, {'Content-Length': 99}).write('[', () => response.destroy()),
    'cut off',
  ],
  ['2,001 records', replying(JSON.stringify(Array(2001).fill(0))), 'more than 2000'],
  [
    'too many bytes, without waiting for the end',
    (_request, response) => response.write(`["${'é'.repeat(MAX_REPLY_BYTES / 2)}`),
    'larger than 5 MB',
  ],
  [
    'too large a declared length',
    (_request, response) =>
      response.writeHead(200, {'Content-Length': MAX_REPLY_BYTES + 1}).write('['),
    'larger than 5 MB',
  ],
])('refuses %s', async (_name, listener, message) => {
  await expect(fetchFrom(listener)).rejects.toThrow(message);
});

test('reports a refused connection', async () => {
  const url = await serve(replying('[]'));
  await close();
  await expect(createHttpSource(url).fetchRecipes('dinner')).rejects.toThrow('connection failed');
});

test('a photograph comes whole, and never through a redirect', async () => {
  const bytes = Buffer.from(Array.from({length: 20_000}, (_, at) => at % 256));
  const url = await serve((request, response) => {
    if (request.url === '/moved') response.writeHead(302, {Location: '/photo'}).end();
    else response.writeHead(200, {'Content-Type': 'image/png; a=b'}).end(bytes);
  });
  expect(await fetchPhoto(`${url}/photo`)).toBe(
    `data:image/png;base64,${bytes.toString('base64')}`,
  );
  await expect(fetchPhoto(`${url}/moved`)).rejects.toThrow('status 302');
});
