import { MAX_COUNT, MAX_LENGTH } from '../../../domain/limits';
import type { Resume } from '../../../domain/resume/resumeSchema';
import type { NoteCollector } from './NoteCollector';

/** A limit, its name in a note, and the strings or arrays that it applies to. */
type LimitCheck = [name: string, limit: number, values: (ArrayLike<unknown> | null)[]];

/** Adds a note for each text and list of `resume` that is longer than its form allows. */
export function reportExceededLimits(resume: Resume, notes: NoteCollector): void {
  for (const [name, limit] of getTextChecks(resume).filter(isLimitExceeded)) {
    notes.addNote('review', `${name}: over ${limit} characters. The text is kept whole; shorten it when you edit it`);
  }
  for (const [name, limit] of getListChecks(resume).filter(isLimitExceeded)) {
    notes.addNote('review', `${name}: more than ${limit}. All are kept; delete some before you add another`);
  }
}

function isLimitExceeded([, limit, values]: LimitCheck): boolean {
  return values.some((value) => value !== null && value.length > limit);
}

function getTextChecks(resume: Resume): LimitCheck[] {
  const { personal, experience, education, projects } = resume;
  const { singleLine, detail, description } = MAX_LENGTH;
  const entries = resume.customSections.flatMap((section) => section.entries);
  const itemLinks = [...projects, ...entries].map((item) => item.link);
  return [
    ['Full name', MAX_LENGTH.fullName, [personal.fullName]],
    ['Contact details', singleLine, [personal.email, personal.address, personal.city, personal.nationality]],
    ['Web address', singleLine, [personal.website, ...personal.links, ...itemLinks]],
    ['Headline', MAX_LENGTH.headline, [personal.headline]],
    ['Objective', MAX_LENGTH.objective, [personal.objective]],
    ['Job title, company or location', singleLine, experience.flatMap((job) => [job.role, job.company, job.location])],
    ['Job summary', detail, experience.map((job) => job.summary)],
    ['Job bullet', detail, experience.flatMap((job) => job.details)],
    ['Degree, school or grade', singleLine, education.flatMap((item) => [item.degree, item.institution, item.grade])],
    ['Project name, role or tools', singleLine, projects.flatMap((item) => [item.name, item.role, item.tech])],
    ['Project description', description, projects.map((project) => project.description)],
    ['Skill', singleLine, resume.skills.flatMap((skill) => [skill.name, skill.group])],
    ['Achievement', detail, resume.achievements.map((achievement) => achievement.text)],
    ['Language', singleLine, resume.languages.map((language) => language.name)],
    ['Hobby', singleLine, resume.hobbies.map((hobby) => hobby.text)],
    ['Title in an added section', singleLine, entries.flatMap((entry) => [entry.title, entry.subtitle])],
    ['Description in an added section', description, entries.map((entry) => entry.description)],
    ['Declaration', description, [personal.declaration]],
  ];
}

function getListChecks(resume: Resume): LimitCheck[] {
  const { listItems } = MAX_COUNT;
  return [
    ['Links', MAX_COUNT.links, [resume.personal.links]],
    ['Jobs', listItems, [resume.experience]],
    ['Bullets in one job', MAX_COUNT.details, resume.experience.map((job) => job.details)],
    ['Education entries', listItems, [resume.education]],
    ['Projects', listItems, [resume.projects]],
    ['Skills', MAX_COUNT.skills, [resume.skills]],
    ['Achievements', listItems, [resume.achievements]],
    ['Languages', listItems, [resume.languages]],
    ['Hobbies', listItems, [resume.hobbies]],
    ['Added sections', MAX_COUNT.customSections, [resume.customSections]],
    ['Entries in one added section', listItems, resume.customSections.map((section) => section.entries)],
  ];
}
