import { maxHeaderSize, type Server, STATUS_CODES } from 'node:http';
import { ApiError } from '../common/api-error.js';

/** What Node's parser refuses never reaches Express, and would get a reply with no body. */
export function answerUnreadableCalls(server: Server): void {
  server.on('clientError', ({ code }: NodeJS.ErrnoException, socket) => {
    // Anything else is a connection that broke or stalled, with nobody waiting for a reply.
    if (socket.writable && code?.startsWith('HPE_')) {
      const message = `The URL and headers can be at most ${maxHeaderSize / 1024} KB together`;
      const { status, body } =
        code === 'HPE_HEADER_OVERFLOW'
          ? new ApiError('too_large', { message })
          : new ApiError('malformed');
      const json = JSON.stringify(body);
      const head = [
        `HTTP/1.1 ${status} ${STATUS_CODES[status]}`,
        'Content-Type: application/json',
        `Content-Length: ${Buffer.byteLength(json)}`,
        'Connection: close',
      ];
      socket.write(`${head.join('\r\n')}\r\n\r\n${json}`);
    }
    socket.destroy();
  });
}
