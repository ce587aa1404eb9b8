import { once, EventEmitter } from 'node:events';
import { loadDevConfig } from '../../../dev/server/environment';
import { startHttpServer } from '../../src/http/httpServer';

test('closing the server waits for the request in progress', async () => {
  const requests = new EventEmitter();
  const config = loadDevConfig({ HOST: '127.0.0.1', PORT: '0' });
  const httpServer = await startHttpServer((_request, response) => requests.emit('request', response), config);
  const clientResponse = fetch(`http://127.0.0.1:${httpServer.port}`);
  const [serverResponse] = await once(requests, 'request');

  const closing = httpServer.close();
  serverResponse.end('answered');
  await closing;

  expect(await (await clientResponse).text()).toBe('answered');
});
