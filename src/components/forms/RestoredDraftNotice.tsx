import type { ReactNode } from 'react';
import { AppButton } from '../controls/AppButton';
import { NoticeCard } from '../NoticeCard';

export function RestoredDraftNotice({ onDiscard }: { onDiscard: () => void }): ReactNode {
  return (
    <NoticeCard
      tone="info"
      icon="history"
      title="Draft restored"
      text="This is what you were typing when the app closed."
    >
      <AppButton variant="text" label="Discard draft" onPress={onDiscard} />
    </NoticeCard>
  );
}
