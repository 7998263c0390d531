import { once } from 'node:events';
import { createServer, type Server } from 'node:http';

import sirv from 'sirv';

import { HOST } from '../settings';

/** Serves a web export as a static host would, with index.html for every unknown path. */
export async function startStaticServer(directory: string, port: number): Promise<Server> {
  const server = createServer(sirv(directory, { single: true, dev: true, dotfiles: true })).listen(
    port,
    HOST,
  );
  await once(server, 'listening');
  return server;
}
