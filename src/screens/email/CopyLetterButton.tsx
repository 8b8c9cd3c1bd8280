import { setStringAsync } from 'expo-clipboard';
import { useState, type ReactNode } from 'react';
import { AppButton } from '../../components/controls/AppButton';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useExclusiveTask } from '../../hooks/useExclusiveTask';

const COPIED_LABEL = 'Letter copied';

/** Confirms in its own label, because a dialog's backdrop covers snackbars. */
export function CopyLetterButton({ text }: { text: string }): ReactNode {
  const [isCopied, setIsCopied] = useState(false);
  const { runTask } = useExclusiveTask(() => 'Could not copy the letter.');
  useAnnouncement(isCopied ? COPIED_LABEL : undefined);

  return (
    <AppButton
      variant="outlined"
      icon={isCopied ? 'check' : 'content-copy'}
      label={isCopied ? COPIED_LABEL : 'Copy letter text'}
      onPress={() => runTask(async () => setIsCopied(await setStringAsync(text)))}
    />
  );
}
