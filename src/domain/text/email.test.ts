import { isValidEmail, normalizeEmail } from './email';

it.each(['ira@example.com ', '\u200Eira@example.com', 'mailto:ira@example.com', 'Ira Novak <ira@example.com>'])(
  'normalizes the email %j',
  (text) => {
    expect(normalizeEmail(text)).toBe('ira@example.com');
  },
);

it.each(['user@example.com', "o'neil+jobs@mail.example.co.uk", 'jürgen@müller.example'])('accepts %j', (email) => {
  expect(isValidEmail(email)).toBe(true);
});

it.each(['', 'user', 'user@example', 'user@example..com', 'a b@example.com', 'a@example.com,b@example.com'])(
  'rejects %j',
  (email) => {
    expect(isValidEmail(email)).toBe(false);
  },
);
