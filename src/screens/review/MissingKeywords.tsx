import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { AppButton } from '../../components/controls/AppButton';
import { AppChip } from '../../components/controls/AppChip';
import { getSectionHref } from '../../components/navigation/getSectionHref';
import { NoticeCard } from '../../components/NoticeCard';
import { MAX_COUNT } from '../../domain/limits';
import { getRemainingCapacity } from '../../domain/resume/listOperations';
import { SKILLS_SECTION } from '../../domain/resume/listSections';
import type { Resume } from '../../domain/resume/resumeSchema';
import { toggleSectionVisibility } from '../../domain/resume/sectionOperations';
import { updateResume } from '../../store/resumeStore';
import { addKeywordToSkills } from './addKeywordToSkills';
import { KeywordCard } from './KeywordCard';
import { KeywordChip } from './KeywordChip';

/** The keywords that the page lacks. A notice explains when tapping one could not put it on the page. */
export function MissingKeywords({ resume, keywords }: { resume: Resume; keywords: string[] }): ReactNode {
  const isSkillsHidden = resume.hiddenSections.includes('skills');
  const isSkillsFull = getRemainingCapacity(resume, SKILLS_SECTION) === 0;
  const canAdd = !isSkillsHidden && !isSkillsFull;

  function renderChip(keyword: string): ReactNode {
    if (!canAdd) return <KeywordChip key={keyword} keyword={keyword} isMatched={false} />;
    return (
      <AppChip
        key={keyword}
        icon="plus"
        label={keyword}
        accessibilityLabel={`Add ${keyword} to Skills`}
        onPress={() => addKeywordToSkills(resume.id, keyword)}
      />
    );
  }

  return (
    <>
      {isSkillsHidden && (
        <NoticeCard
          tone="warning"
          icon="eye-off-outline"
          title="Skills is hidden"
          text="Show it on the page to add keywords."
        >
          <AppButton
            variant="text"
            label="Show Skills"
            onPress={() => updateResume(resume.id, (storedResume) => toggleSectionVisibility(storedResume, 'skills'))}
          />
        </NoticeCard>
      )}
      {isSkillsFull && (
        <NoticeCard
          tone="warning"
          title={`You have reached ${MAX_COUNT.skills} skills`}
          text="Remove a skill to add a keyword, or use the keyword in a bullet point."
        >
          <AppButton
            variant="text"
            label="Open Skills"
            onPress={() => router.navigate(getSectionHref(resume.id, 'skills'))}
          />
        </NoticeCard>
      )}
      <KeywordCard
        title="Missing"
        tone="warning"
        count={keywords.length}
        hint={canAdd ? 'Tap to add to Skills, if it is true for you.' : undefined}
      >
        {keywords.map(renderChip)}
      </KeywordCard>
    </>
  );
}
