import type { Skill } from '../../domain/resume/itemSchemas';
import type { Personal, Resume } from '../../domain/resume/resumeSchema';
import { findCustomSection } from '../../domain/resume/sectionContent';
import type { MovableSectionId } from '../../domain/resume/sectionIds';
import { cleanText } from './cleanText';
import { formatDocumentDate, type FormatContext } from './formatDates';
import { resolveCustomEntry, resolveEducation, resolveExperience, resolveProject } from './resolveEntries';
import type { Entry, NotedText, SectionBody, SkillGroup } from './resumeContent';
import type { Translation } from './translations/translation';

function resolveEntries<Item>(items: Item[], resolveEntry: (item: Item) => Entry): SectionBody | null {
  const entries = items
    .map(resolveEntry)
    .filter(({ bullets, ...fields }) => bullets.length > 0 || Object.values(fields).some(Boolean));
  return entries.length > 0 ? { kind: 'entries', entries } : null;
}

function resolveNotedTexts<Item>(
  kind: 'achievements' | 'list',
  storedItems: Item[],
  getFields: (item: Item) => [text: string, note: string | null],
): SectionBody | null {
  const items = storedItems
    .map(getFields)
    .map(([text, note]): NotedText => ({ text: cleanText(text), note: cleanText(note) }))
    .filter(({ text }) => text);
  return items.length > 0 ? { kind, items } : null;
}

/** Groups appear in the order of their first skill, and their names are compared in any letter case. */
function resolveSkills(skills: Skill[], { skillLevels }: Translation): SectionBody | null {
  const groupByKey = new Map<string, SkillGroup>([['', { name: '', skills: [] }]]);
  for (const skill of skills) {
    const text = cleanText(skill.name);
    const name = cleanText(skill.group);
    const group = groupByKey.get(name.toLowerCase()) ?? { name, skills: [] };
    if (text) group.skills.push({ text, level: skill.level, note: skillLevels[skill.level - 1] ?? '' });
    groupByKey.set(name.toLowerCase(), group);
  }
  const groups = [...groupByKey.values()].filter((group) => group.skills.length > 0);
  return groups.length > 0 ? { kind: 'skills', groups } : null;
}

function resolveObjective(personal: Personal): SectionBody | null {
  const text = cleanText(personal.objective);
  return text ? { kind: 'paragraph', text } : null;
}

function resolveDeclaration(personal: Personal, translation: Translation): SectionBody | null {
  const text = cleanText(personal.declaration);
  const facts = [
    { label: translation.labels.place, value: cleanText(personal.declarationPlace) },
    { label: translation.labels.date, value: formatDocumentDate(personal.declarationDate, translation) },
  ].filter(({ value }) => value);
  return text || facts.length > 0 ? { kind: 'declaration', text, facts, signature: null } : null;
}

function resolveSignature({ signatureUri, fullName }: Personal): SectionBody | null {
  if (!signatureUri) return null;
  return { kind: 'declaration', text: '', facts: [], signature: { imageUri: signatureUri, name: cleanText(fullName) } };
}

/** Returns the content of `sectionId`, or `null` when it has none. `resume` must come from `omitHiddenContent`. */
export function resolveSectionBody(
  resume: Resume,
  sectionId: MovableSectionId,
  context: FormatContext,
): SectionBody | null {
  const { translation } = context;
  switch (sectionId) {
    case 'objective':
      return resolveObjective(resume.personal);
    case 'experience':
      return resolveEntries(resume.experience, (item) => resolveExperience(item, context));
    case 'education':
      return resolveEntries(resume.education, (item) => resolveEducation(item, context));
    case 'projects':
      return resolveEntries(resume.projects, resolveProject);
    case 'skills':
      return resolveSkills(resume.skills, translation);
    case 'achievements':
      return resolveNotedTexts('achievements', resume.achievements, ({ text, year }) => [text, year]);
    case 'languages':
      return resolveNotedTexts('list', resume.languages, ({ name, proficiency }) => [
        name,
        proficiency && translation.proficiencies[proficiency],
      ]);
    case 'hobbies':
      return resolveNotedTexts('list', resume.hobbies, ({ text }) => [text, null]);
    case 'declaration':
      return resolveDeclaration(resume.personal, translation);
    case 'signature':
      return resolveSignature(resume.personal);
    default: {
      const section = findCustomSection(resume, sectionId);
      if (!section) return null;
      return resolveEntries(section.entries, (entry) => resolveCustomEntry(entry, section.preset, context));
    }
  }
}
