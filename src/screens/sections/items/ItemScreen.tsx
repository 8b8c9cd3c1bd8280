import { Redirect, useLocalSearchParams } from 'expo-router';
import { Fragment, useState, type ReactNode } from 'react';
import { getSectionHref } from '../../../components/navigation/getSectionHref';
import type { ListItem } from '../../../domain/resume/itemSchemas';
import { getRemainingCapacity } from '../../../domain/resume/listOperations';
import {
  ACHIEVEMENTS_SECTION,
  createCustomListSection,
  EDUCATION_SECTION,
  EXPERIENCE_SECTION,
  LANGUAGES_SECTION,
  PROJECTS_SECTION,
  type ListSection,
} from '../../../domain/resume/listSections';
import { findCustomSection } from '../../../domain/resume/sectionContent';
import { useCurrentResume } from '../../../hooks/useCurrentResume';
import { SectionNotFoundScreen } from '../shared/SectionNotFoundScreen';
import { AchievementForm } from './AchievementForm';
import { CustomEntryForm } from './CustomEntryForm';
import { EducationForm } from './EducationForm';
import { ExperienceForm } from './experience/ExperienceForm';
import type { ItemFormProps } from './ItemFormScreen';
import { NEW_ITEM_ID } from './itemRoute';
import { LanguageForm } from './LanguageForm';
import { ProjectForm } from './ProjectForm';

/** Finds the item that the route names and shows the form of its section. */
export function ItemScreen(): ReactNode {
  const resume = useCurrentResume();
  const { sectionId, itemId } = useLocalSearchParams<{ sectionId: string; itemId: string }>();
  // The limit is checked against the resume at opening, because Save itself can fill the list.
  const [initialResume] = useState(resume);

  function renderItem<Item extends ListItem>(
    section: ListSection<Item>,
    renderForm: (props: ItemFormProps<Item>) => ReactNode,
  ): ReactNode {
    const isNew = itemId === NEW_ITEM_ID;
    if (isNew && getRemainingCapacity(initialResume, section) === 0) {
      return <Redirect href={getSectionHref(resume.id, section.id)} />;
    }
    const item = isNew ? section.createItem(NEW_ITEM_ID, '') : section.getItems(resume).find(({ id }) => id === itemId);
    if (!item) return <SectionNotFoundScreen title="Entry not found" />;
    return <Fragment key={`${sectionId}/${itemId}`}>{renderForm({ section, item })}</Fragment>;
  }

  switch (sectionId) {
    case 'experience':
      return renderItem(EXPERIENCE_SECTION, (props) => <ExperienceForm {...props} />);
    case 'education':
      return renderItem(EDUCATION_SECTION, (props) => <EducationForm {...props} />);
    case 'projects':
      return renderItem(PROJECTS_SECTION, (props) => <ProjectForm {...props} />);
    case 'achievements':
      return renderItem(ACHIEVEMENTS_SECTION, (props) => <AchievementForm {...props} />);
    case 'languages':
      return renderItem(LANGUAGES_SECTION, (props) => <LanguageForm {...props} />);
  }
  const customSection = findCustomSection(resume, sectionId);
  if (!customSection) return <SectionNotFoundScreen />;
  return renderItem(createCustomListSection(customSection), (props) => (
    <CustomEntryForm {...props} preset={customSection.preset} />
  ));
}
