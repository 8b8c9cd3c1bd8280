import { compact } from 'es-toolkit';
import type { Achievement, Education, Experience, Hobby, Project } from '../../../domain/resume/itemSchemas';
import type { Resume } from '../../../domain/resume/resumeSchema';
import type { ListSectionKey } from '../../../domain/resume/sectionIds';
import { removeBulletMarker } from '../../../domain/text/splitBullets';
import { joinText } from '../../joinText';
import { PERIOD_KEYS } from '../vocabulary';
import { createItems, type ItemFields } from './createItems';
import type { FieldReader } from './FieldReader';
import { parseDateText } from './parseDateText';
import { readLanguage, readSkills } from './readLeveledItems';
import { readPeriod } from './readPeriod';
import { readCity } from './readPersonal';
import { readWebAddress } from './readWebAddress';

export function readListSections(root: FieldReader, createId: () => string): Pick<Resume, ListSectionKey> {
  return {
    experience: createItems(root.readObjects('work', 'Experience', 'position').map(readJob), createId),
    education: createItems(root.readObjects('education', 'Education', 'studyType').map(readEducation), createId),
    projects: createItems(root.readObjects('projects', 'Projects', 'name').map(readProject), createId),
    skills: createItems(root.readObjects('skills', 'Skills', 'name').flatMap(readSkills), createId),
    achievements: createItems(root.readObjects('awards', 'Achievements', 'title').map(readAward), createId),
    languages: createItems(root.readObjects('languages', 'Languages', 'language').map(readLanguage), createId),
    hobbies: createItems(root.readObjects('interests', 'Hobbies', 'name').flatMap(readHobbies), createId),
  };
}

function readHighlights(item: FieldReader): string[] {
  return compact(item.readLines('highlights').map(removeBulletMarker));
}

/** Reads the text fields `keys`, then `highlights` as bulleted lines. */
export function readDescription(item: FieldReader, keys: string[]): string {
  const highlights = readHighlights(item).map((highlight) => `• ${highlight}`);
  return joinText([...keys.map((key) => item.readMultiline(key)), ...highlights], '\n');
}

function readJob(job: FieldReader): ItemFields<Experience> {
  const location = job.readObject('location', 'Experience', 'city');
  return {
    role: job.readLine('position', 'title'),
    company: job.readLine('name', 'company'),
    location: joinText([location.readLine('address'), readCity(location)], ', ') || null,
    ...readPeriod(job, PERIOD_KEYS),
    summary: joinText([job.readMultiline('description'), job.readMultiline('summary')], '\n') || null,
    details: readHighlights(job),
  };
}

function readEducation(education: FieldReader): ItemFields<Education> {
  return {
    degree: joinText([education.readLine('studyType', 'degree'), education.readLine('area')], ', '),
    institution: education.readLine('institution'),
    ...readPeriod(education, PERIOD_KEYS),
    grade: education.readLine('score', 'gpa') || null,
  };
}

function readProject(project: FieldReader): ItemFields<Project> {
  return {
    name: project.readLine('name'),
    role: project.readLines('roles').join(', ') || null,
    description: readDescription(project, ['summary', 'description']),
    tech: project.readLines('keywords').join(', ') || null,
    link: readWebAddress(project),
  };
}

function readAward(award: FieldReader): ItemFields<Achievement> {
  const title = joinText([award.readLine('title', 'name'), award.readLine('awarder')], ', ');
  const dateText = award.readLine('date');
  const year = parseDateText(dateText)?.monthValue.slice(0, 4) ?? dateText;
  if (year !== dateText) award.notes.addNote('changed', 'Award dates are shortened to the year');
  return { text: joinText([title, award.readLine('summary')], ': '), year: year || null };
}

function readHobbies(interest: FieldReader): ItemFields<Hobby>[] {
  const name = interest.readLine('name');
  const keywords = interest.readLines('keywords');
  if (name === '') return keywords.map((text) => ({ text }));
  return [{ text: keywords.length > 0 ? `${name} (${keywords.join(', ')})` : name }];
}
