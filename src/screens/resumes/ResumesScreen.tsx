import { orderBy } from 'es-toolkit';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { AdSlot } from '../../components/AdSlot';
import { AppHeader } from '../../components/layout/AppHeader';
import { HeaderButton } from '../../components/layout/HeaderButton';
import { DocumentListScreen } from '../../components/lists/DocumentListScreen';
import { ResumeMenu } from '../../components/resume/ResumeMenu';
import type { Resume } from '../../domain/resume/resumeSchema';
import { hasFullName } from '../../domain/resume/sectionContent';
import { useResumeStore } from '../../store/resumeStore';
import { useImportFile } from '../import/useImportFile';
import { UnreadableDocumentsNotice } from '../launch/UnreadableDocumentsNotice';
import { ResumeCard } from './ResumeCard';
import { ResumesEmptyState } from './ResumesEmptyState';

export function ResumesScreen(): ReactNode {
  const resumeById = useResumeStore((state) => state.resumeById);
  const { isImporting, importFile } = useImportFile();
  const [menuResume, setMenuResume] = useState<Resume | null>(null);
  const resumes = orderBy(Object.values(resumeById), ['updatedAt'], ['desc']);

  return (
    <>
      <DocumentListScreen
        header={
          <AppHeader leading="logo" title="Hireleaf">
            {resumes.length > 0 && (
              <HeaderButton
                variant="text"
                icon="folder-open-outline"
                label="Import"
                isBusy={isImporting}
                onPress={importFile}
              />
            )}
          </AppHeader>
        }
        notice={<UnreadableDocumentsNotice />}
        footer={<AdSlot slot="resumes" />}
        emptyState={<ResumesEmptyState isImporting={isImporting} onImport={importFile} />}
        listTitle="Your resumes"
        items={resumes}
        renderCard={(resume, isVisible) => (
          <ResumeCard resume={resume} isVisible={isVisible} onOpenMenu={setMenuResume} />
        )}
        createLabel="New resume"
        onCreate={() => router.navigate('/new-resume')}
      />
      {menuResume && (
        <ResumeMenu
          resume={menuResume}
          leadingActions={[
            { icon: 'file-edit-outline', label: 'Open', onPress: () => router.navigate(`/resume/${menuResume.id}`) },
            {
              icon: 'file-eye-outline',
              label: 'Preview PDF',
              isHidden: !hasFullName(menuResume),
              onPress: () => router.navigate(`/resume/${menuResume.id}/preview`),
            },
          ]}
          onClose={() => setMenuResume(null)}
        />
      )}
    </>
  );
}
