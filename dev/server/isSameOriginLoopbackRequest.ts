import type { IncomingHttpHeaders } from 'node:http';

const LOOPBACK_ADDRESSES = ['127.0.0.1', '::1', '::ffff:127.0.0.1'];
const LOOPBACK_HOST_PATTERN = /^(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

interface RequestSource {
  headers: IncomingHttpHeaders;
  socket: { remoteAddress?: string };
}

/** The dev server listens on the local network for phones, so neither another machine nor another site may print. */
export function isSameOriginLoopbackRequest({ headers: { host = '', origin }, socket }: RequestSource): boolean {
  return (
    LOOPBACK_ADDRESSES.includes(socket.remoteAddress ?? '') &&
    LOOPBACK_HOST_PATTERN.test(host) &&
    origin === `http://${host}`
  );
}
