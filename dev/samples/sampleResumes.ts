import { createExampleResume } from '../../src/document/createExampleResume';
import { TEMPLATES } from '../../src/document/templates/registry';
import type { Template } from '../../src/document/templates/template';
import type { Resume } from '../../src/domain/resume/resumeSchema';
import { createDefaultSettings } from '../../src/domain/settings';
import { SAMPLE_IDENTITY_BY_TEMPLATE_ID } from './sampleIdentities';

const SAMPLE_DATE = '2027-01-08';

export function createSampleResume(template: Template): Resume {
  let idCount = 0;
  const resume = createExampleResume(`${template.name} sample`, template, createDefaultSettings(null), {
    createId: () => `sample-${template.id}-${++idCount}`,
    now: new Date(`${SAMPLE_DATE}T12:00:00Z`),
  });
  const identity = SAMPLE_IDENTITY_BY_TEMPLATE_ID[template.id] ?? SAMPLE_IDENTITY_BY_TEMPLATE_ID.classic;
  return {
    ...resume,
    id: `sample-${template.id}`,
    personal: { ...resume.personal, ...identity, declarationDate: SAMPLE_DATE },
  };
}

/** One complete resume in the stored format for each template. */
export const SAMPLE_RESUMES: Resume[] = TEMPLATES.map(createSampleResume);
