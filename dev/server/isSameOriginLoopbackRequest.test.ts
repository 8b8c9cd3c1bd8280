import { isSameOriginLoopbackRequest } from './isSameOriginLoopbackRequest';

function buildRequest({
  remoteAddress = '::1',
  ...headers
}: {
  remoteAddress?: string;
  host?: string;
  origin?: string;
}) {
  return {
    socket: { remoteAddress },
    headers: { host: 'localhost:8081', origin: 'http://localhost:8081', ...headers },
  };
}

it('accepts a request from the preview on this computer', () => {
  expect(isSameOriginLoopbackRequest(buildRequest({}))).toBe(true);
});

it.each([
  ['from another machine', { remoteAddress: '192.0.2.7' }],
  ['from another origin', { origin: 'http://localhost:3000' }],
  ['without an origin', { origin: undefined }],
  ['for a host name that is not loopback', { host: 'localhost.example', origin: 'http://localhost.example' }],
])('rejects a request %s', (_description, overrides) => {
  expect(isSameOriginLoopbackRequest(buildRequest(overrides))).toBe(false);
});
