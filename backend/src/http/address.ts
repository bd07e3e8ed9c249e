import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';

export function listeningUrl(server: Server): string {
  const { address, family, port } = server.address() as AddressInfo;
  return `http://${family === 'IPv6' ? `[${address}]` : address}:${port}`;
}
