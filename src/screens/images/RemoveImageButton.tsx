import { useState, type ReactNode } from 'react';
import { AppButton } from '../../components/controls/AppButton';
import { ConfirmDialog } from '../../components/overlays/ConfirmDialog';
import type { ImageSection } from './useImageSection';

/** Absent while there is nothing to remove. */
export function RemoveImageButton({ section, label }: { section: ImageSection; label: string }): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  if (!section.imagePath && !section.isFileMissing) return null;

  return (
    <>
      <AppButton
        variant="destructiveText"
        icon="trash-can-outline"
        label={label}
        isDisabled={section.isOpening}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={`Remove ${section.kind}?`}
          message="It is removed from this resume only. This cannot be undone."
          confirmLabel="Remove"
          onConfirm={section.removeImage}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
