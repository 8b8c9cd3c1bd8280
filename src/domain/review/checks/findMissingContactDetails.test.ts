import { buildResume } from '../../../../tests/support/builders';
import { findMissingContactDetails } from './findMissingContactDetails';

const personal = { fullName: 'Maya Okonedo', email: 'maya@example.com', phone: '555 0142' };

it('passes with a name, an email and a phone', () => {
  expect(findMissingContactDetails(buildResume({ personal }))).toEqual([]);
});

it.each(['fullName', 'email', 'phone'])('points at a blank %s', (fieldName) => {
  const resume = buildResume({ personal: { ...personal, [fieldName]: ' ' } });

  expect(findMissingContactDetails(resume)).toMatchObject([{ target: { sectionId: 'personal', fieldName } }]);
});
