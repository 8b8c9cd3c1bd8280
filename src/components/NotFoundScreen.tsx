import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { AppButton } from './controls/AppButton';
import { EmptyState } from './EmptyState';
import { AppHeader } from './layout/AppHeader';
import { Screen } from './layout/Screen';
import { BadgedPageIllustration } from './pages/BadgedPageIllustration';

interface NotFoundScreenProps {
  title?: string;
  text?: string;
}

export function NotFoundScreen({
  title = 'Nothing here',
  text = 'This link leads to something that is not on this phone.',
}: NotFoundScreenProps): ReactNode {
  return (
    <Screen header={<AppHeader title="Hireleaf" />}>
      <EmptyState illustration={<BadgedPageIllustration icon="magnify" tone="warning" />} title={title} text={text}>
        <AppButton label="Go to your resumes" onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </Screen>
  );
}
