import { MAX_COUNT } from '../../domain/limits';
import type { Skill } from '../../domain/resume/itemSchemas';
import { SKILLS_SECTION } from '../../domain/resume/listSections';
import { isSameName } from '../../domain/text/isSameName';
import { getCreationContext } from '../../services/getCreationContext';
import { playHaptic } from '../../services/playHaptic';
import { updateResume, useResumeStore } from '../../store/resumeStore';
import { showSnackbar } from '../../store/snackbarStore';

type SkillsUpdater = (skills: Skill[]) => Skill[];

function setSkillHidden(skills: Skill[], skillId: string, isHidden: boolean): Skill[] {
  return skills.map((skill) => (skill.id === skillId ? { ...skill, isHidden } : skill));
}

/** Adds `keyword` to Skills, with Undo. A hidden skill of that name is shown again instead of being repeated. */
export function addKeywordToSkills(resumeId: string, keyword: string): void {
  function updateSkills(updater: SkillsUpdater): void {
    updateResume(resumeId, (resume) => {
      resume.skills = updater(resume.skills);
    });
  }

  function applyChange(change: SkillsUpdater, undoChange: SkillsUpdater): void {
    updateSkills(change);
    playHaptic('selection');
    showSnackbar(`Added “${keyword}” to Skills`, { label: 'Undo', onPress: () => updateSkills(undoChange) });
  }

  // Read from the store, because a second tap can arrive before the screen renders the first.
  const currentSkills = useResumeStore.getState().resumeById[resumeId]?.skills ?? [];
  const existingSkill = currentSkills.find(({ name }) => isSameName(name, keyword));

  if (existingSkill?.isHidden) {
    applyChange(
      (skills) => setSkillHidden(skills, existingSkill.id, false),
      (skills) => setSkillHidden(skills, existingSkill.id, true),
    );
  } else if (!existingSkill && currentSkills.length < MAX_COUNT.skills) {
    const skill = SKILLS_SECTION.createItem(getCreationContext().createId(), keyword);
    applyChange(
      (skills) => [...skills, skill],
      (skills) => skills.filter(({ id }) => id !== skill.id),
    );
  }
}
