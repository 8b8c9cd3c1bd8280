import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { AppButton } from '../../components/controls/AppButton';
import { EmptyState } from '../../components/EmptyState';
import { UnreadableDocumentsNotice } from '../launch/UnreadableDocumentsNotice';
import { TemplateFan } from './TemplateFan';

interface ResumesEmptyStateProps {
  isImporting: boolean;
  onImport: () => void;
}

export function ResumesEmptyState({ isImporting, onImport }: ResumesEmptyStateProps): ReactNode {
  return (
    <EmptyState
      notice={<UnreadableDocumentsNotice />}
      illustration={<TemplateFan />}
      title="No resumes yet"
      text="You type the content. Hireleaf lays it out as a polished PDF."
    >
      <AppButton icon="plus" label="Create resume" onPress={() => router.navigate('/new-resume')} />
      <AppButton
        variant="tonal"
        icon="file-eye-outline"
        label="Start from an example"
        onPress={() => router.navigate('/new-resume?example=1')}
      />
      <AppButton
        variant="text"
        icon="folder-open-outline"
        label="Import a file"
        isBusy={isImporting}
        onPress={onImport}
      />
    </EmptyState>
  );
}
