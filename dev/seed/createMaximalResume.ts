import { range } from 'es-toolkit';
import { MAX_COUNT, MAX_LENGTH } from '../../src/domain/limits';
import type { ListItem } from '../../src/domain/resume/itemSchemas';
import type { Resume } from '../../src/domain/resume/resumeSchema';

const SENTENCE = 'Coordinated international infrastructure programmes across fourteen regional offices. ';
const PERIOD = { startMonth: '2015-09', endMonth: '2024-12', current: false };

function repeatText(text: string, length: number = MAX_LENGTH.singleLine): string {
  return ''.padEnd(length, text).trim();
}

function createItems<Fields>(
  idPrefix: string,
  fields: Fields,
  count: number = MAX_COUNT.listItems,
): (Fields & ListItem)[] {
  return range(count).map((index) => ({ ...fields, id: `${idPrefix}-${index}`, isHidden: false }));
}

/** Returns a copy of `baseResume`, without images, that has its texts and lists at their limits. */
export function createMaximalResume(baseResume: Resume): Resume {
  const role = repeatText('Principal Infrastructure Programme Director ');
  const organization = repeatText('Intercontinental Telecommunications Holdings ');
  const location = repeatText('Llanfairpwllgwyngyll');
  const line = repeatText(SENTENCE);
  const link = `https://example.com/${repeatText('portfolio/', 100)}`;
  const description = repeatText(SENTENCE, MAX_LENGTH.description);
  const details = range(MAX_COUNT.details).map(() => repeatText(SENTENCE, MAX_LENGTH.detail));
  return {
    ...baseResume,
    id: 'maximal',
    title: repeatText('Programme director applications ', MAX_LENGTH.title),
    personal: {
      ...baseResume.personal,
      fullName: repeatText('Maximiliana Featherstonehaugh-Wolfeschlegel ', MAX_LENGTH.fullName),
      email: `${repeatText('maximiliana', 60)}@example.com`,
      address: organization,
      city: location,
      website: link,
      headline: role,
      objective: repeatText(SENTENCE, MAX_LENGTH.objective),
      declaration: description,
      photoUri: null,
      signatureUri: null,
    },
    experience: createItems('experience', { ...PERIOD, role, company: organization, location, summary: line, details }),
    education: createItems('education', { ...PERIOD, degree: line, institution: organization, grade: line }),
    projects: createItems('project', { name: line, role, description, tech: line, link }),
    skills: createItems('skill', { name: line, level: 4, group: null }, MAX_COUNT.skills),
    achievements: createItems('achievement', { text: line, year: '2024' }),
    languages: createItems('language', { name: line, proficiency: 'conversational' as const }),
    hobbies: createItems('hobby', { text: line }),
  };
}
