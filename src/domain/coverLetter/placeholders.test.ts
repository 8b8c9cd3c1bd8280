import { fillPlaceholders, hasPlaceholder } from './placeholders';

const VALUES = { company: 'Acme', fullName: 'Maya Okonedo' };

it.each(['{company}', '{Company}', '{COMPANY}', '{ company }'])('fills %s with the company', (placeholder) => {
  expect(fillPlaceholders(`Join ${placeholder}.`, VALUES)).toBe('Join Acme.');
});

it.each(['{fullName}', '{fullname}', '{ Full Name }'])('fills %s with the full name', (placeholder) => {
  expect(fillPlaceholders(placeholder, VALUES)).toBe('Maya Okonedo');
});

it('fills every occurrence', () => {
  expect(fillPlaceholders('{company}{company} and {company}', VALUES)).toBe('AcmeAcme and Acme');
});

it.each(['{company}', '{fullName}', '$&', "$'", '<b>R&D</b>'])('inserts the name %s as typed', (fullName) => {
  expect(fillPlaceholders('{fullName} at {company}', { ...VALUES, fullName })).toBe(`${fullName} at Acme`);
});

it('keeps other text in braces', () => {
  expect(fillPlaceholders('{role} {companyName}', VALUES)).toBe('{role} {companyName}');
});

it('keeps a placeholder whose value is empty', () => {
  expect(fillPlaceholders('Join {company}.', { company: '' })).toBe('Join {company}.');
});

it('does not take the bare word for a placeholder', () => {
  expect(hasPlaceholder('Your company, {fullName}', 'company')).toBe(false);
});
