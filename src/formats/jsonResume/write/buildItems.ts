import type * as Items from '../../../domain/resume/itemSchemas';
import type { JsonObject } from '../jsonValues';
import {
  ENTRY_KEYS_BY_PRESET,
  PERIOD_KEYS,
  WORDS_BY_PROFICIENCY,
  WORDS_BY_SKILL_LEVEL,
  type PeriodKeys,
} from '../vocabulary';
import { buildJsonObject } from './buildJsonObject';

// Only a comma directly after a word separates keywords, so that joining them restores the text exactly.
const KEYWORD_SEPARATOR_PATTERN = /(?<=[^\s,]), /;

export function buildJob(job: Items.Experience): JsonObject {
  const { company, role, location, summary, details } = job;
  return buildDatedObject({ name: company, position: role, location, summary, highlights: details }, job, PERIOD_KEYS);
}

export function buildEducation(education: Items.Education): JsonObject {
  const { institution, degree, grade } = education;
  return buildDatedObject({ institution, studyType: degree, score: grade }, education, PERIOD_KEYS);
}

export function buildProject({ name, role, description, tech, link }: Items.Project): JsonObject {
  const keywords = tech?.split(KEYWORD_SEPARATOR_PATTERN);
  return buildJsonObject({ name, description, roles: [role], keywords, url: link });
}

export function buildLanguage({ name, proficiency }: Items.Language): JsonObject {
  return buildJsonObject({ language: name, fluency: proficiency && WORDS_BY_PROFICIENCY[proficiency][0] });
}

/** JSON Resume has one level per group, so only consecutive skills with the same group and level share an object. */
export function buildSkills(skills: Items.Skill[]): JsonObject[] {
  const runs: { group: string | null; level: number; names: string[] }[] = [];
  for (const { name, group, level } of skills) {
    const lastRun = runs[runs.length - 1];
    if (group && lastRun?.group === group && lastRun.level === level) lastRun.names.push(name);
    else runs.push({ group, level, names: [name] });
  }
  return runs.map(({ group, level, names }) =>
    buildJsonObject({ name: group || names[0], level: WORDS_BY_SKILL_LEVEL[level]?.[0], keywords: group && names }),
  );
}

export function buildEntries({ preset, entries }: Items.CustomSection): JsonObject[] {
  const keys = ENTRY_KEYS_BY_PRESET[preset];
  return entries.map((entry) => {
    const { title, subtitle, link, description } = entry;
    const fields = { [keys.title]: title, [keys.subtitle]: subtitle, url: link, [keys.description]: description };
    return buildDatedObject(fields, entry, keys);
  });
}

/** Writes `custom.current` only when a reader would infer the opposite from the dates. */
function buildDatedObject(fields: JsonObject, period: Items.Period, keys: PeriodKeys): JsonObject {
  const { startMonth, endMonth, current } = period;
  const isCurrentImplied = keys.isOpenEnded && startMonth !== null && endMonth === null;
  return buildJsonObject(
    { ...fields, [keys.start]: startMonth, [keys.end]: endMonth },
    current === isCurrentImplied ? {} : { current },
  );
}
