import { isValidPhone, normalizePhone } from './phone';

it.each([
  ['303.555.0142', '303 555 0142'],
  ['089/99998123', '089 99998123'],
  ['089 / 99998123', '089 99998123'],
  ['\u202A+1\u00A0(303)\u00A0555\u20110142\u202C', '+1 (303) 555-0142'],
  ['٠٥٠ ١٢٣ ٤٥٦٧', '050 123 4567'],
  ['۰۹۱۲ ۳۴۵ ۶۷۸۹', '0912 345 6789'],
  ['０３－５５５０－０１４２', '03-5550-0142'],
])('normalizes the phone %j to %j', (text, expectedPhone) => {
  expect(normalizePhone(text)).toBe(expectedPhone);
});

it.each(['123456', '+1 (303) 555-0142', '1'.repeat(20)])('accepts the phone %j', (phone) => {
  expect(isValidPhone(phone)).toBe(true);
});

it.each(['', '12345', '1'.repeat(21), '555-CALL-NOW', '(+) ---'])('rejects the phone %j', (phone) => {
  expect(isValidPhone(phone)).toBe(false);
});
