import { range } from 'es-toolkit';
import {
  buildCustomEntry,
  buildCustomSection,
  buildExperience,
  buildHobby,
  buildResume,
  buildSkill,
} from '../../../tests/support/builders';
import { getRemainingCapacity, insertItems, listCopyableItems, removeItem } from './listOperations';
import { createCustomListSection, EXPERIENCE_SECTION, HOBBIES_SECTION, SKILLS_SECTION } from './listSections';

it('inserts items at an index', () => {
  const [first, second, third] = [buildHobby(), buildHobby(), buildHobby()];

  const resume = insertItems(buildResume({ hobbies: [first, third] }), HOBBIES_SECTION, [second], 1);

  expect(resume.hobbies).toEqual([first, second, third]);
});

it('changes only the addressed custom section', () => {
  const entry = buildCustomEntry();
  const [section, otherSection] = [buildCustomSection({ entries: [entry] }), buildCustomSection({ entries: [entry] })];

  const resume = removeItem(
    buildResume({ customSections: [section, otherSection] }),
    createCustomListSection(section),
    entry.id,
  );

  expect(resume.customSections.map(({ entries }) => entries)).toEqual([[], [entry]]);
});

it('has no capacity in a list that is over its limit', () => {
  const resume = buildResume({ hobbies: range(25).map(() => buildHobby()) });

  expect(getRemainingCapacity(resume, HOBBIES_SECTION)).toBe(0);
});

describe('listCopyableItems', () => {
  it('omits a job that differs only in ID and visibility', () => {
    const resume = buildResume({ experience: [buildExperience()] });
    const sourceResume = buildResume({ experience: [buildExperience({ isHidden: true })] });

    expect(listCopyableItems(resume, EXPERIENCE_SECTION, sourceResume)).toEqual([]);
  });

  it('offers the same job with other bullets', () => {
    const resume = buildResume({ experience: [buildExperience()] });
    const sourceResume = buildResume({ experience: [buildExperience({ details: ['Led a team'] })] });

    expect(listCopyableItems(resume, EXPERIENCE_SECTION, sourceResume)).toEqual(sourceResume.experience);
  });

  it('omits a skill with the same name at another level', () => {
    const resume = buildResume({ skills: [buildSkill({ name: 'SQL', level: 2 })] });
    const sourceResume = buildResume({ skills: [buildSkill({ name: 'sql', level: 5 })] });

    expect(listCopyableItems(resume, SKILLS_SECTION, sourceResume)).toEqual([]);
  });

  it('offers the entries of custom sections with the same preset', () => {
    const certifications = buildCustomSection({ preset: 'certifications', entries: [buildCustomEntry()] });
    const references = buildCustomSection({ preset: 'references', entries: [buildCustomEntry()] });
    const section = createCustomListSection(buildCustomSection({ preset: 'certifications' }));

    const items = listCopyableItems(
      buildResume(),
      section,
      buildResume({ customSections: [certifications, references] }),
    );

    expect(items).toEqual(certifications.entries);
  });
});
