import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import {
  ACHIEVEMENTS_SECTION,
  createCustomListSection,
  EDUCATION_SECTION,
  EXPERIENCE_SECTION,
  LANGUAGES_SECTION,
  PROJECTS_SECTION,
} from '../../../domain/resume/listSections';
import { findCustomSection } from '../../../domain/resume/sectionContent';
import { useCurrentResume } from '../../../hooks/useCurrentResume';
import { SectionNotFoundScreen } from '../shared/SectionNotFoundScreen';
import { CardList } from './CardList';
import {
  describeAchievement,
  describeCustomEntry,
  describeEducation,
  describeExperience,
  describeLanguage,
  describeProject,
} from './describeItems';

/** Shows the list of the section that the route names. */
export function ListScreen(): ReactNode {
  const { sectionId } = useLocalSearchParams<{ sectionId: string }>();
  switch (sectionId) {
    case 'experience':
      return <CardList section={EXPERIENCE_SECTION} describeItem={describeExperience} />;
    case 'education':
      return <CardList section={EDUCATION_SECTION} describeItem={describeEducation} />;
    case 'projects':
      return <CardList section={PROJECTS_SECTION} describeItem={describeProject} />;
    case 'achievements':
      return <CardList section={ACHIEVEMENTS_SECTION} describeItem={describeAchievement} />;
    case 'languages':
      return <CardList section={LANGUAGES_SECTION} describeItem={describeLanguage} />;
    default:
      return <CustomSectionList key={sectionId} sectionId={sectionId} />;
  }
}

function CustomSectionList({ sectionId }: { sectionId: string }): ReactNode {
  const resume = useCurrentResume();
  // A section that is deleted from its own menu stays rendered until the screen has closed.
  const [customSection] = useState(() => findCustomSection(resume, sectionId));
  if (!customSection) return <SectionNotFoundScreen />;
  return (
    <CardList
      section={createCustomListSection(customSection)}
      describeItem={(entry, context) => describeCustomEntry(entry, customSection.preset, context)}
    />
  );
}
