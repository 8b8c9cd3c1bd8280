import type { ReactNode } from 'react';
import { AppButton } from '../controls/AppButton';
import { NoticeCard } from '../NoticeCard';

export function RestoredDraftNotice({ onDiscard }: { onDiscard: () => void }): ReactNode {
  return (
    <NoticeCard
      tone="info"
      icon="history"
      title="Draft restored"
      text="You typed this earlier and have not saved it yet."
    >
      <AppButton variant="text" label="Discard draft" onPress={onDiscard} />
    </NoticeCard>
  );
}
