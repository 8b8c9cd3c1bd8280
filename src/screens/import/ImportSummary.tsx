import { compact } from 'es-toolkit';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { AppButton } from '../../components/controls/AppButton';
import { AppHeader } from '../../components/layout/AppHeader';
import { BottomActionBar } from '../../components/layout/BottomActionBar';
import { Screen } from '../../components/layout/Screen';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { navigateBack } from '../../components/navigation/navigateBack';
import { NoticeCard } from '../../components/NoticeCard';
import { formatCount } from '../../domain/formatCount';
import { useExclusiveTask } from '../../hooks/useExclusiveTask';
import { useServices } from '../../hooks/useServices';
import { listAddedDocuments, type ImportPlan } from '../../services/imports/planImport';
import { playHaptic } from '../../services/playHaptic';
import { describeWriteFailure } from '../../services/storage/describeWriteFailure';
import { applyImport } from '../../store/applyImport';
import type { PendingImport } from '../../store/pendingImportStore';
import { showSnackbar } from '../../store/snackbarStore';
import { BackupSummary } from './BackupSummary';
import { ResumeSummary } from './ResumeSummary';

/** Returns labels such as "2 resumes" and "settings" for everything that `plan` adds. */
function listAdditions(plan: ImportPlan): string[] {
  const resumeCount = listAddedDocuments(plan.resumes).length;
  const coverLetterCount = listAddedDocuments(plan.coverLetters).length;
  return compact([
    resumeCount > 0 && formatCount(resumeCount, 'resume'),
    coverLetterCount > 0 && formatCount(coverLetterCount, 'cover letter'),
    plan.settings && 'settings',
  ]);
}

export function ImportSummary({ content, plan }: PendingImport): ReactNode {
  const services = useServices();
  const { isRunning, runTask } = useExclusiveTask(
    (error) => `${describeWriteFailure(error, 'import this file')} Nothing was imported.`,
  );
  const additions = listAdditions(plan);
  const hasAdditions = additions.length > 0;

  async function handleImport(): Promise<void> {
    await applyImport(services, { content, plan });
    playHaptic('success');
    router.dismissTo('/');
    showSnackbar(`Imported ${additions.join(', ')}`);
  }

  const header = (
    <AppHeader leading="close" title={content.backup ? 'Import backup' : 'Import resume'} subtitle={content.fileName} />
  );
  const footer = (
    <BottomActionBar>
      {hasAdditions ? (
        <AppButton
          icon="tray-arrow-down"
          label="Add to this phone"
          isBusy={isRunning}
          onPress={() => runTask(handleImport)}
        />
      ) : (
        <AppButton label="Done" onPress={navigateBack} />
      )}
    </BottomActionBar>
  );

  return (
    <Screen header={header} footer={footer}>
      <ScreenScrollView>
        {!hasAdditions && (
          <NoticeCard
            tone="info"
            title="Nothing new to import"
            text="Everything in this file is already on this phone."
          />
        )}
        {content.backup ? (
          <BackupSummary plan={plan} createdAt={content.backup.createdAt} imageCount={content.imageByPath.size} />
        ) : (
          plan.resumes.map((plannedResume) => (
            <ResumeSummary key={plannedResume.document.id} {...plannedResume} notes={content.notes} />
          ))
        )}
      </ScreenScrollView>
    </Screen>
  );
}
