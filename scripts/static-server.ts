import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import sirv from 'sirv';

export interface StaticServer {
  url: string;
  stop(): Promise<void>;
}

/** Serves a web export to this machine only. Port 0 takes any free port. */
export async function serveSite(site: string, port = 0): Promise<StaticServer> {
  if (!existsSync(join(site, 'index.html'))) throw new Error(`${site} holds no web export. Build it first.`);
  const server = createServer(sirv(site, { single: true, dev: true })).listen(port, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://localhost:${(server.address() as AddressInfo).port}`,
    stop: () =>
      new Promise((resolve) => {
        server.close(() => resolve());
        server.closeAllConnections();
      }),
  };
}
