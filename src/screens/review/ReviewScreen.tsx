import { useState, type ReactNode } from 'react';
import { AppButton } from '../../components/controls/AppButton';
import { SegmentedControl } from '../../components/controls/SegmentedControl';
import { DiscardGuard } from '../../components/forms/DiscardGuard';
import { FormScrollView } from '../../components/forms/FormScrollView';
import { AppHeader } from '../../components/layout/AppHeader';
import { KeyboardActionBar } from '../../components/layout/KeyboardActionBar';
import { Screen } from '../../components/layout/Screen';
import { useCurrentResume } from '../../hooks/useCurrentResume';
import { Checklist } from './Checklist';
import { JobAdForm } from './JobAdForm';
import { JobMatchResult } from './JobMatchResult';
import { useJobAdEditor } from './useJobAdEditor';

const TABS = [
  { value: 'checklist', label: 'Checklist' },
  { value: 'jobMatch', label: 'Job match' },
] as const;
const FOOTER_HEIGHT = 72;

export function ReviewScreen(): ReactNode {
  const resume = useCurrentResume();
  const adEditor = useJobAdEditor(resume);
  const [tab, setTab] = useState<(typeof TABS)[number]['value']>(adEditor.draft.isRestored ? 'jobMatch' : 'checklist');
  const jobMatchView = adEditor.isEditing ? 'adForm' : 'result';
  const view = tab === 'checklist' ? 'checklist' : jobMatchView;

  const footer = view === 'adForm' && (
    <KeyboardActionBar>
      <AppButton icon="text-search" label="Find keywords" onPress={adEditor.submitAd} />
    </KeyboardActionBar>
  );
  return (
    <Screen header={<AppHeader title="Review" subtitle={resume.title} />} footer={footer}>
      {/* The key returns the scroll position to the top when the form and the result replace each other. */}
      <FormScrollView key={jobMatchView} keyboardToolbarHeight={FOOTER_HEIGHT}>
        <SegmentedControl label="Review" options={TABS} value={tab} onChange={setTab} />
        {view === 'checklist' && <Checklist resume={resume} />}
        {view === 'adForm' && <JobAdForm resume={resume} editor={adEditor} />}
        {view === 'result' && <JobMatchResult resume={resume} onEdit={adEditor.startEditing} />}
      </FormScrollView>
      <DiscardGuard hasChanges={adEditor.hasChanges} onDiscard={adEditor.draft.closeDraft} />
    </Screen>
  );
}
