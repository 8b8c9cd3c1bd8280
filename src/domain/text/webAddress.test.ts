import { isValidWebAddress, normalizeWebAddress } from './webAddress';

it.each([
  ['github.com/ira', 'https://github.com/ira'],
  [' www.example.com ', 'https://www.example.com'],
  ['example.com:8080/cv', 'https://example.com:8080/cv'],
  ['linkedin.com/in/ira?utm_source=share&utm_medium=ios_app', 'https://linkedin.com/in/ira'],
  ['https://example.com/?utm_source=share&user=7#cv', 'https://example.com/?user=7#cv'],
  ['Http://example.com/CV', 'http://example.com/CV'],
])('normalizes the web address %j to %j', (text, expectedAddress) => {
  expect(normalizeWebAddress(text)).toBe(expectedAddress);
});

it.each(['', 'my portfolio', 'ira@example.com', 'ftp://example.com'])('adds no scheme to %j', (text) => {
  expect(normalizeWebAddress(text)).toBe(text);
});

it.each(['http://example.com', 'https://example.com/a_(b)?c=1#d', 'https://müller.example'])(
  'accepts %j',
  (address) => {
    expect(isValidWebAddress(address)).toBe(true);
  },
);

it.each(['example.com', 'https://', 'https://example', 'https://example.com/a b', 'javascript:alert(1)'])(
  'rejects %j',
  (address) => {
    expect(isValidWebAddress(address)).toBe(false);
  },
);
