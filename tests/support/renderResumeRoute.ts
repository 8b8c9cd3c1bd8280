import { createFakeServices } from '../../dev/services.fake';
import type { StandInModes } from '../../dev/standInModes';
import type { CoverLetter } from '../../src/domain/coverLetter/coverLetterSchema';
import type { Resume } from '../../src/domain/resume/resumeSchema';
import { buildResume } from './builders';
import { renderApp } from './renderApp';

interface ResumeRouteOptions {
  resume?: Resume;
  coverLetters?: CoverLetter[];
  modes?: Partial<StandInModes>;
}

/** Launches the app with one resume, at `route` beneath it. */
export function renderResumeRoute(
  route: string,
  { resume = buildResume(), coverLetters, modes }: ResumeRouteOptions = {},
) {
  return renderApp({
    url: `/resume/${resume.id}/${route}`,
    resumes: [resume],
    coverLetters,
    services: createFakeServices(modes),
  });
}
