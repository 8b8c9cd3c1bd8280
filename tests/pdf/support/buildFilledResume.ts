import { range } from 'es-toolkit';
import { MAX_COUNT, MAX_LENGTH } from '../../../src/domain/limits';
import type { Resume } from '../../../src/domain/resume/resumeSchema';
import * as builders from '../../support/builders';

interface ResumeFiller {
  /** Returns the text of a field whose form allows `maxLength` characters. */
  createText(maxLength: number): string;
  /** Returns the length of a list whose screen allows `maxCount` items. */
  getItemCount(maxCount: number): number;
}

/** Builds a resume in which `filler` decides every free-text field and the length of every list. */
export function buildFilledResume({ createText, getItemCount }: ResumeFiller): Resume {
  const createLine = () => createText(MAX_LENGTH.singleLine);
  const createDescription = () => createText(MAX_LENGTH.description);
  const createList = <Item>(createItem: () => Item, maxCount: number = MAX_COUNT.listItems) =>
    range(getItemCount(maxCount)).map(createItem);
  return builders.buildResume({
    personal: {
      fullName: createText(MAX_LENGTH.fullName),
      headline: createText(MAX_LENGTH.headline),
      email: createLine(),
      address: createLine(),
      nationality: createLine(),
      links: createList(createLine, MAX_COUNT.links),
      objective: createText(MAX_LENGTH.objective),
      declaration: createDescription(),
      declarationPlace: createLine(),
      photoUri: 'images/sample-maya-okonedo-portrait.jpg',
    },
    experience: createList(() =>
      builders.buildExperience({
        role: createLine(),
        company: createLine(),
        location: createLine(),
        summary: createText(MAX_LENGTH.detail),
        details: createList(() => createText(MAX_LENGTH.detail), MAX_COUNT.details),
      }),
    ),
    education: createList(() =>
      builders.buildEducation({ degree: createLine(), institution: createLine(), grade: createLine() }),
    ),
    projects: createList(() =>
      builders.buildProject({
        name: createLine(),
        role: createLine(),
        tech: createLine(),
        link: createLine(),
        description: createDescription(),
      }),
    ),
    skills: createList(() => builders.buildSkill({ name: createLine(), level: 3 }), MAX_COUNT.skills),
    achievements: createList(() => builders.buildAchievement({ text: createText(MAX_LENGTH.detail), year: '2024' })),
    languages: createList(() => builders.buildLanguage({ name: createLine() })),
    hobbies: createList(() => builders.buildHobby({ text: createLine() })),
    customSections: [
      builders.buildCustomSection({
        entries: createList(() =>
          builders.buildCustomEntry({ title: createLine(), subtitle: createLine(), description: createDescription() }),
        ),
      }),
    ],
  });
}
