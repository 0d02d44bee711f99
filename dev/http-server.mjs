import { once } from 'node:events';
import { createServer } from 'node:http';

/** Serves `handleRequest` on a loopback `port`; 0 selects a free one. */
export async function startHttpServer(handleRequest, port = 0) {
  const server = createServer(handleRequest).listen(port, '127.0.0.1');
  await once(server, 'listening');
  return { url: `http://127.0.0.1:${server.address().port}`, stop: () => server.close() };
}
