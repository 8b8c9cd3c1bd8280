import { orderBy } from 'es-toolkit';
import type { ListItem } from '../../../domain/resume/itemSchemas';
import type { ListSection } from '../../../domain/resume/listSections';
import type { Resume } from '../../../domain/resume/resumeSchema';
import { useCurrentResume } from '../../../hooks/useCurrentResume';
import { useResumeStore } from '../../../store/resumeStore';

/** Returns the other resumes that have items for `section`, latest edit first. */
export function useCopySources<Item extends ListItem>(section: ListSection<Item>): Resume[] {
  const { id: resumeId } = useCurrentResume();
  const resumeById = useResumeStore((state) => state.resumeById);
  const sources = Object.values(resumeById).filter(
    (resume) => resume.id !== resumeId && section.getTopicItems(resume).length > 0,
  );
  return orderBy(sources, ['updatedAt'], ['desc']);
}
