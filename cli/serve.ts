import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import sirv from 'sirv';

export type Server = { address: string; stop(): Promise<void> };

/** Serves a built app to this computer alone. Rejects if the port is busy; port 0 is any free one. */
export async function serve(folder: string, port: number): Promise<Server> {
  const page = await readFile(join(folder, 'index.html'), 'utf8');
  const policy = /content="(default-src [^"]+)"/.exec(page)?.[1] ?? "default-src 'none'";
  const server = createServer(
    sirv(folder, {
      // Looks at the disk for each request, so that a new build needs no restart.
      dev: true,
      etag: true,
      setHeaders(response) {
        // The page carries the policy too, but only a header binds its workers.
        response.setHeader('Content-Security-Policy', policy);
        response.setHeader('X-Content-Type-Options', 'nosniff');
        response.setHeader('X-Frame-Options', 'DENY');
      },
    }),
  );
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return {
    address: `http://localhost:${(server.address() as AddressInfo).port}/`,
    async stop() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
