import { imageKindSchema, type MissingImages } from '../../images/imageKind';
import type { Resume } from '../../resume/resumeSchema';
import type { Finding } from '../finding';

export function findMissingImages({ personal }: Resume, missingImages: MissingImages): Finding[] {
  return imageKindSchema.options
    .filter((kind) => personal[`${kind}Uri`] && missingImages[kind])
    .map((kind) => ({
      title: `Add your ${kind} again`,
      message: 'Its file is no longer on this phone, so the PDF leaves it out.',
      target: { kind: 'section', sectionId: kind },
    }));
}
