import { buildResume } from '../../../tests/support/builders';
import {
  declarationFormSchema,
  getPersonalFormValues,
  headlineFormSchema,
  objectiveFormSchema,
  personalFormSchema,
} from './personalForms';

function parsePersonal(overrides: object) {
  return personalFormSchema.safeParse({ ...getPersonalFormValues(buildResume().personal), ...overrides });
}

describe('personalFormSchema', () => {
  it.each([
    ['phone', '303.555.0142', '303 555 0142'],
    ['phone', '089/99998123', '089 99998123'],
    ['email', 'ira@example.com ', 'ira@example.com'],
    ['website', 'github.com/ira', 'https://github.com/ira'],
    ['fullName', '  Ira   Novak ', 'Ira Novak'],
  ])('normalizes %s %j to %j', (fieldName, text, expected) => {
    expect(parsePersonal({ [fieldName]: text }).data).toHaveProperty(fieldName, expected);
  });

  it.each([
    ['fullName', '   '],
    ['fullName', 'x'.repeat(81)],
    ['email', 'ira@example'],
    ['phone', '12345'],
    ['phone', '1'.repeat(21)],
    ['phone', '555 0142 ext 9'],
    ['website', 'ftp://example.com'],
    ['city', 'x'.repeat(121)],
  ])('rejects %s %j', (fieldName, text) => {
    expect(parsePersonal({ [fieldName]: text }).error?.issues).toMatchObject([{ path: [fieldName] }]);
  });

  it('stores empty optional fields as null', () => {
    expect(parsePersonal({ website: ' ', nationality: '' }).data).toMatchObject({ website: null, nationality: null });
  });

  it('drops blank links', () => {
    const links = [{ url: '' }, { url: 'example.com' }];

    expect(parsePersonal({ links }).data?.links).toEqual(['https://example.com']);
  });
});

describe.each([
  ['headline', 120, headlineFormSchema],
  ['objective', 800, objectiveFormSchema],
  ['declaration', 2000, declarationFormSchema.pick({ declaration: true })],
])('%s', (fieldName, maxLength, schema) => {
  it(`accepts ${maxLength} characters`, () => {
    expect(schema.safeParse({ [fieldName]: 'x'.repeat(maxLength) }).success).toBe(true);
  });

  it('names the limit for longer text', () => {
    const result = schema.safeParse({ [fieldName]: 'x'.repeat(maxLength + 1) });

    expect(result.error?.issues[0]?.message).toBe(`Shorten this to ${maxLength} characters or fewer`);
  });
});
