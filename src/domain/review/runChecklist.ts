import type { MissingImages } from '../images/imageKind';
import { omitHiddenContent } from '../resume/omitHiddenContent';
import type { Resume } from '../resume/resumeSchema';
import { findDuplicateSkills } from './checks/findDuplicateSkills';
import { findExampleText } from './checks/findExampleText';
import { findFirstPersonPronouns } from './checks/findFirstPersonPronouns';
import { findJobsOutOfOrder } from './checks/findJobsOutOfOrder';
import { findJobsWithoutBullets } from './checks/findJobsWithoutBullets';
import { findJobsWithoutResults } from './checks/findJobsWithoutResults';
import { findLongBullets } from './checks/findLongBullets';
import { findMissingBackground } from './checks/findMissingBackground';
import { findMissingContactDetails } from './checks/findMissingContactDetails';
import { findMissingImages } from './checks/findMissingImages';
import { findMissingSkills } from './checks/findMissingSkills';
import { findPageOverflow } from './checks/findPageOverflow';
import { findRepeatedVerbs } from './checks/findRepeatedVerbs';
import { findStarterPlaceholders } from './checks/findStarterPlaceholders';
import { findWeakOpenings } from './checks/findWeakOpenings';
import type { Finding } from './finding';

/** What the checks need to know beyond the resume. */
interface ChecklistContext {
  exampleTexts: ReadonlySet<string>;
  /** `null` while the page layout is unknown. */
  hasShortSecondPage: boolean | null;
  missingImages: MissingImages;
}

interface Check {
  passedLabel: string;
  findProblems: (resume: Resume) => Finding[];
  /** A check that does not apply neither passes nor fails. */
  isApplicable: boolean;
}

export interface ChecklistResult {
  findings: Finding[];
  passedLabels: string[];
  checkCount: number;
}

function listChecks(resume: Resume, { exampleTexts, hasShortSecondPage, missingImages }: ChecklistContext): Check[] {
  const jobCount = resume.experience.length;
  const hasBullets = resume.experience.some(({ details }) => details.length > 0);
  const hasEnglishBullets = hasBullets && resume.documentLanguage === 'en';
  const showsSkills = !resume.hiddenSections.includes('skills');
  const hasImage = Boolean(resume.personal.photoUri ?? resume.personal.signatureUri);

  return [
    { passedLabel: 'Name, email and phone are present', findProblems: findMissingContactDetails, isApplicable: true },
    { passedLabel: 'Your background is on the page', findProblems: findMissingBackground, isApplicable: true },
    {
      passedLabel: 'No example text is left',
      findProblems: () => [...findExampleText(resume, exampleTexts), ...findStarterPlaceholders(resume)],
      isApplicable: true,
    },
    { passedLabel: 'Every job has bullet points', findProblems: findJobsWithoutBullets, isApplicable: jobCount > 0 },
    { passedLabel: 'Results are measurable', findProblems: findJobsWithoutResults, isApplicable: hasEnglishBullets },
    { passedLabel: 'No bullet has a weak start', findProblems: findWeakOpenings, isApplicable: hasEnglishBullets },
    { passedLabel: 'Opening verbs are varied', findProblems: findRepeatedVerbs, isApplicable: hasEnglishBullets },
    {
      passedLabel: 'No “I” or “my” in bullets',
      findProblems: findFirstPersonPronouns,
      isApplicable: hasEnglishBullets,
    },
    { passedLabel: 'Bullets are short', findProblems: findLongBullets, isApplicable: hasBullets },
    { passedLabel: 'The newest job comes first', findProblems: findJobsOutOfOrder, isApplicable: jobCount > 1 },
    { passedLabel: 'Skills are listed', findProblems: findMissingSkills, isApplicable: showsSkills },
    { passedLabel: 'No skill is repeated', findProblems: findDuplicateSkills, isApplicable: resume.skills.length > 1 },
    {
      passedLabel: 'No image is missing',
      findProblems: () => findMissingImages(resume, missingImages),
      isApplicable: hasImage,
    },
    {
      passedLabel: 'No stray lines on a second page',
      findProblems: () => findPageOverflow(hasShortSecondPage === true),
      isApplicable: hasShortSecondPage !== null,
    },
  ];
}

/** Runs the checks that apply to the visible content of `resume`. */
export function runChecklist(resume: Resume, context: ChecklistContext): ChecklistResult {
  const visibleResume = omitHiddenContent(resume);
  const results = listChecks(visibleResume, context)
    .filter(({ isApplicable }) => isApplicable)
    .map(({ passedLabel, findProblems }) => ({ passedLabel, findings: findProblems(visibleResume) }));

  return {
    findings: results.flatMap(({ findings }) => findings),
    passedLabels: results.filter(({ findings }) => findings.length === 0).map(({ passedLabel }) => passedLabel),
    checkCount: results.length,
  };
}
