import type { CreationContext } from '../domain/creationContext';
import { createResume } from '../domain/resume/createResume';
import type { ListItem } from '../domain/resume/itemSchemas';
import type { Resume } from '../domain/resume/resumeSchema';
import type { Settings } from '../domain/settings';
import type { Template } from './templates/template';

/** Creates a resume with the example text of `template`, and without a name, contacts, photo or signature. */
export function createExampleResume(
  title: string,
  template: Template,
  settings: Settings,
  creationContext: CreationContext,
): Resume {
  const resume = createResume(title, template, settings, creationContext);
  const { example } = template;
  const createItem = <Fields>(fields: Fields): Fields & ListItem => ({
    ...fields,
    id: creationContext.createId(),
    isHidden: false,
  });
  return {
    ...resume,
    // An example fills an A4 page, and Letter is 18 mm shorter.
    style: settings.paperSize === 'Letter' ? { ...resume.style, spacing: 'tight' } : resume.style,
    personal: { ...resume.personal, ...example.personal },
    experience: example.experience.map((job) => createItem({ ...job, summary: null })),
    education: example.education.map(createItem),
    projects: example.projects.map((project) => createItem({ ...project, link: null })),
    skills: example.skills.map((skill) => createItem({ ...skill, group: null })),
    achievements: example.achievements.map(createItem),
    languages: example.languages.map(createItem),
    hobbies: example.hobbies.map(createItem),
  };
}
