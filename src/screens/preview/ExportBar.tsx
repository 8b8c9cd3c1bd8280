import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppButton } from '../../components/controls/AppButton';
import { BottomActionBar } from '../../components/layout/BottomActionBar';
import type { FileExport } from '../../hooks/useFileExport';
import { useIsLargeFontScale } from '../../hooks/useIsLargeFontScale';
import type { Pdf } from '../../hooks/usePdf';
import { SPACING } from '../../theme/tokens';
import { BarButton } from './BarButton';

interface ExportBarProps {
  pdf: Pdf;
  fileExport: FileExport;
  onEmail?: () => void;
}

export function ExportBar({ pdf, fileExport, onEmail }: ExportBarProps): ReactNode {
  const isLargeFontScale = useIsLargeFontScale();
  const { activeMethod, exportFile } = fileExport;
  const isDisabled = !pdf.document || Boolean(pdf.error);

  return (
    <BottomActionBar style={styles.bar}>
      <BarButton
        icon="tray-arrow-down"
        label="Save to device"
        isDisabled={isDisabled}
        isBusy={activeMethod === 'save'}
        onPress={() => exportFile('save', pdf.getFile)}
      />
      {onEmail && (
        <BarButton
          icon="email-outline"
          label="Email"
          isDisabled={isDisabled || activeMethod !== null}
          onPress={onEmail}
        />
      )}
      <AppButton
        icon={isLargeFontScale ? undefined : 'share-variant-outline'}
        label="Share"
        isDisabled={isDisabled}
        isBusy={activeMethod === 'share'}
        onPress={() => exportFile('share', pdf.getFile)}
        style={styles.shareButton}
      />
    </BottomActionBar>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-evenly',
    columnGap: SPACING.md,
  },
  shareButton: { flexGrow: 1 },
});
