import { getSectionTopic } from '../../document/content/getSectionHeading';
import type { CustomSectionPreset } from '../../domain/resume/itemSchemas';
import type { Resume } from '../../domain/resume/resumeSchema';
import { isCustomSectionId, type SectionId, type SectionKey } from '../../domain/resume/sectionIds';
import type { IconName } from '../AppIcon';

interface SectionLabels {
  title: string;
  icon: IconName;
  /** What the section's count counts. */
  unit: [singular: string, plural?: string];
}

export const SECTION_LABELS: Record<SectionKey | CustomSectionPreset, SectionLabels> = {
  personal: { title: 'Personal details', icon: 'account-outline', unit: ['detail'] },
  headline: { title: 'Headline', icon: 'format-title', unit: ['word'] },
  photo: { title: 'Photo', icon: 'camera-outline', unit: ['photo'] },
  objective: { title: 'Objective', icon: 'bullseye-arrow', unit: ['word'] },
  experience: { title: 'Experience', icon: 'briefcase-outline', unit: ['job'] },
  education: { title: 'Education', icon: 'school-outline', unit: ['degree'] },
  projects: { title: 'Projects', icon: 'folder-star-outline', unit: ['project'] },
  skills: { title: 'Skills', icon: 'lightning-bolt-outline', unit: ['skill'] },
  achievements: { title: 'Achievements', icon: 'trophy-outline', unit: ['achievement'] },
  languages: { title: 'Languages', icon: 'translate', unit: ['language'] },
  hobbies: { title: 'Hobbies', icon: 'palette-outline', unit: ['hobby', 'hobbies'] },
  declaration: { title: 'Declaration', icon: 'text-box-check-outline', unit: ['word'] },
  signature: { title: 'Signature', icon: 'draw', unit: ['signature'] },
  certifications: { title: 'Certifications', icon: 'certificate-outline', unit: ['certification'] },
  volunteering: { title: 'Volunteering', icon: 'hand-heart-outline', unit: ['role'] },
  publications: { title: 'Publications', icon: 'book-open-page-variant-outline', unit: ['publication'] },
  references: { title: 'References', icon: 'account-voice', unit: ['reference'] },
  custom: { title: 'Custom section', icon: 'pencil-plus-outline', unit: ['entry', 'entries'] },
};

/** Returns the labels that screens use for a section. A heading that the user renamed replaces the title. */
export function getSectionLabels(resume: Resume, sectionId: SectionId): SectionLabels {
  const labels = SECTION_LABELS[isCustomSectionId(sectionId) ? getSectionTopic(resume, sectionId) : sectionId];
  return { ...labels, title: resume.headingBySectionId[sectionId] ?? labels.title };
}
