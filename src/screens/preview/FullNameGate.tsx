import { router } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';
import { AppButton } from '../../components/controls/AppButton';
import { EmptyState } from '../../components/EmptyState';
import { AppHeader } from '../../components/layout/AppHeader';
import { Screen } from '../../components/layout/Screen';
import { BadgedPageIllustration } from '../../components/pages/BadgedPageIllustration';
import { hasFullName } from '../../domain/resume/sectionContent';
import { useCurrentResume } from '../../hooks/useCurrentResume';

/** Renders `children` once the current resume has a name. A link can reach an export screen before it has one. */
export function FullNameGate({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  const resume = useCurrentResume();
  if (hasFullName(resume)) return children;

  return (
    <Screen header={<AppHeader title={title} />}>
      <EmptyState
        illustration={<BadgedPageIllustration icon="account-outline" tone="warning" />}
        title="Your name comes first"
        text="It heads the page and names the PDF."
      >
        <AppButton
          icon="pencil-outline"
          label="Add your name"
          onPress={() => router.navigate(`/resume/${resume.id}/personal?focus=fullName`)}
        />
      </EmptyState>
    </Screen>
  );
}
