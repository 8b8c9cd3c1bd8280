import type { ReactNode } from 'react';
import { AppButton } from '../../components/controls/AppButton';
import { EmptyState } from '../../components/EmptyState';
import { AppHeader } from '../../components/layout/AppHeader';
import { Screen } from '../../components/layout/Screen';
import { BadgedPageIllustration } from '../../components/pages/BadgedPageIllustration';

interface RenderErrorScreenProps {
  isTab?: boolean;
  onRetry: () => void;
}

export function RenderErrorScreen({ isTab, onRetry }: RenderErrorScreenProps): ReactNode {
  return (
    <Screen isTab={isTab} header={<AppHeader leading={isTab ? 'logo' : 'back'} title="Hireleaf" />}>
      <EmptyState
        illustration={<BadgedPageIllustration icon="alert-outline" tone="error" />}
        title="Something went wrong"
        text="This screen could not be shown. Your resumes and letters are still on this phone."
      >
        <AppButton icon="refresh" label="Try again" onPress={onRetry} />
      </EmptyState>
    </Screen>
  );
}
