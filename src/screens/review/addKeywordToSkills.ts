import { getRemainingCapacity, insertItems, removeItem, replaceItem } from '../../domain/resume/listOperations';
import { SKILLS_SECTION } from '../../domain/resume/listSections';
import { isSameName } from '../../domain/text/isSameName';
import { getCreationContext } from '../../services/getCreationContext';
import { playHaptic } from '../../services/playHaptic';
import { type ResumeUpdater, updateResume, useResumeStore } from '../../store/resumeStore';
import { showSnackbar } from '../../store/snackbarStore';

/** Adds `keyword` to Skills, with Undo. A hidden skill of that name is shown again instead of being repeated. */
export function addKeywordToSkills(resumeId: string, keyword: string): void {
  function applyChange(change: ResumeUpdater, undoChange: ResumeUpdater): void {
    updateResume(resumeId, change);
    playHaptic('selection');
    showSnackbar(`Added “${keyword}” to Skills`, { label: 'Undo', onPress: () => updateResume(resumeId, undoChange) });
  }

  // Read from the store, because a second tap can arrive before the screen renders the first.
  const currentResume = useResumeStore.getState().resumeById[resumeId];
  if (!currentResume) return;
  const existingSkill = currentResume.skills.find(({ name }) => isSameName(name, keyword));

  if (existingSkill?.isHidden) {
    applyChange(
      (resume) => replaceItem(resume, SKILLS_SECTION, { ...existingSkill, isHidden: false }),
      (resume) => replaceItem(resume, SKILLS_SECTION, existingSkill),
    );
  } else if (!existingSkill && getRemainingCapacity(currentResume, SKILLS_SECTION) > 0) {
    const skill = SKILLS_SECTION.createItem(getCreationContext().createId(), keyword);
    applyChange(
      (resume) => insertItems(resume, SKILLS_SECTION, [skill]),
      (resume) => removeItem(resume, SKILLS_SECTION, skill.id),
    );
  }
}
