import { subDays } from 'date-fns/subDays';
import { SAMPLE_IMAGE_BASE64_BY_PATH } from '../../dev/samples/sampleImages';
import { SAMPLE_COVER_LETTERS } from '../../dev/seed/sampleCoverLetters';
import type { SeedData } from '../../dev/seed/writeSeedData';
import { getTemplate } from '../../src/document/templates/registry';
import { createResume } from '../../src/domain/resume/createResume';
import type { Resume } from '../../src/domain/resume/resumeSchema';
import { switchTemplate } from '../../src/domain/resume/templateDefaults';
import { createDefaultSettings } from '../../src/domain/settings';
import { SHOWCASE_RESUME } from './showcaseResume';

const settings = createDefaultSettings(null);
const now = new Date();

export const JOB_AD = `Lead Product Manager, Acme

You will own product strategy and roadmapping for our payments team, from user research to pricing, risk and compliance.

You set clear OKRs, are fluent in SQL and Figma, and use experimentation to improve onboarding.`;

export const BLANK_RESUME = createResume('Sales CV', getTemplate('modern'), settings, { createId: () => 'blank', now });

function createShowcaseVersion(templateId: string, ageDays: number, overrides: Partial<Resume> = {}): Resume {
  const resume = switchTemplate(SHOWCASE_RESUME, getTemplate(templateId), settings);
  return { ...resume, updatedAt: subDays(now, ageDays).toISOString(), ...overrides };
}

/** One job seeker's library. A scenario starts with it unless its `preview` options replace a part. */
export const DEFAULT_SEED_DATA = {
  resumes: [
    createShowcaseVersion('modern', 0),
    createShowcaseVersion('two-column', 1, { id: 'startup', title: 'Startup roles', achievements: [] }),
    createShowcaseVersion('executive', 12, {
      id: 'director',
      title: 'Director of Product',
      personal: { ...SHOWCASE_RESUME.personal, photoUri: null, signatureUri: null, declaration: '' },
      hobbies: [],
    }),
  ],
  coverLetters: SAMPLE_COVER_LETTERS,
  settings,
  imageBase64ByPath: SAMPLE_IMAGE_BASE64_BY_PATH,
} satisfies SeedData;
