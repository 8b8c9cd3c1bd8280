import { languageSchema, type Language, type Skill } from '../../../domain/resume/itemSchemas';
import { joinText } from '../../joinText';
import { quoteText } from '../importNotes';
import { WORDS_BY_PROFICIENCY, WORDS_BY_SKILL_LEVEL } from '../vocabulary';
import type { ItemFields } from './createItems';
import type { FieldReader } from './FieldReader';

const PROFICIENCIES = languageSchema.shape.proficiency.unwrap().options;

/** Reads one skill or, when `skill` has keywords, a group of skills that share its level. */
export function readSkills(skill: FieldReader): ItemFields<Skill>[] {
  const name = skill.readLine('name');
  const keywords = skill.readLines('keywords');
  if (name === '' && keywords.length === 0) return [];
  const level = readSkillLevel(skill);
  if (keywords.length === 0) return [{ name, level, group: null }];
  return keywords.map((keyword) => ({ name: keyword, level, group: name || null }));
}

function readSkillLevel(skill: FieldReader): number {
  const word = skill.readLine('level');
  if (word === '') return 0;
  const level = WORDS_BY_SKILL_LEVEL.findIndex((words) => includesWord(words, word));
  if (level === -1) {
    skill.notes.addOmission('Skills', `level ${quoteText(word)}`);
    return 0;
  }
  if (word !== WORDS_BY_SKILL_LEVEL[level]?.[0]) {
    skill.notes.addNote('changed', 'Skill levels become ratings', `${quoteText(word)} is ${level} of 5`);
  }
  return level;
}

/** A fluency that matches no proficiency, such as "B2", is kept in parentheses after the name. */
export function readLanguage(language: FieldReader): ItemFields<Language> {
  const name = language.readLine('language', 'name');
  const fluency = language.readLine('fluency', 'level');
  const proficiency = PROFICIENCIES.find((candidate) => includesWord(WORDS_BY_PROFICIENCY[candidate], fluency));
  if (!proficiency) return { name: joinText([name, fluency && `(${fluency})`], ' '), proficiency: null };
  if (!fluency.toLowerCase().startsWith(proficiency)) {
    language.notes.addNote('changed', 'Language levels are reworded', `${quoteText(fluency)} is ${proficiency}`);
  }
  return { name, proficiency };
}

function includesWord(words: string[], word: string): boolean {
  const normalizedWord = word.normalize('NFKC').replace(/\.$/, '').toLowerCase();
  return words.some((candidate) => candidate.toLowerCase() === normalizedWord);
}
