import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';
import { AppText } from '../../components/AppText';
import { AppButton } from '../../components/controls/AppButton';
import { IconAvatar } from '../../components/IconAvatar';
import { AppHeader } from '../../components/layout/AppHeader';
import { BottomActionBar } from '../../components/layout/BottomActionBar';
import { Screen } from '../../components/layout/Screen';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { NoticeCard } from '../../components/NoticeCard';
import { OutlinedCard } from '../../components/OutlinedCard';
import { PageExcerpt } from '../../components/pages/PageExcerpt';
import { useCurrentResume } from '../../hooks/useCurrentResume';
import { useIsLargeFontScale } from '../../hooks/useIsLargeFontScale';
import { SPACING } from '../../theme/tokens';
import { CardToolbar } from './CardToolbar';
import { ImageTile } from './ImageTile';
import { NotPrintedNotice } from './NotPrintedNotice';
import { RemoveImageButton } from './RemoveImageButton';
import { SourceButtons } from './SourceButtons';
import type { ImageSection } from './useImageSection';

export function SignatureOverview({ section }: { section: ImageSection }): ReactNode {
  const resume = useCurrentResume();
  // At large font scales the stacked buttons would cover a third of the screen, so they scroll.
  const hasFooter = !useIsLargeFontScale();
  const sourceButtons = (
    <>
      <AppButton
        variant={section.imagePath ? 'tonal' : 'filled'}
        icon="draw"
        label="Draw with your finger"
        isDisabled={section.isOpening}
        onPress={section.startDrawing}
      />
      <SourceButtons section={section} />
    </>
  );
  return (
    <Screen
      header={<AppHeader title="Signature" />}
      footer={hasFooter && <BottomActionBar>{sourceButtons}</BottomActionBar>}
    >
      <ScreenScrollView>
        <NotPrintedNotice section={section} />
        <SignatureCard section={section} />
        {!hasFooter && sourceButtons}
        <PageExcerpt resume={resume} sectionId="signature" />
        <NoticeCard
          tone="tip"
          title="Taking a picture of it?"
          text="Sign in dark ink on plain white paper, and keep shadows off the page."
        />
      </ScreenScrollView>
    </Screen>
  );
}

function SignatureCard({ section }: { section: ImageSection }): ReactNode {
  const { imagePath, isFileMissing } = section;
  return (
    <OutlinedCard>
      <ImageTile
        section={section}
        label={imagePath ? 'Replace signature' : 'Add signature'}
        onPress={section.startDrawing}
        style={styles.tile}
      >
        <IconAvatar icon={isFileMissing ? 'image-broken-variant' : 'draw'} size={56} />
        <AppText variant="titleMedium" style={styles.emptyTitle}>
          Add your signature
        </AppText>
        <AppText color="onSurfaceVariant" style={styles.emptyText}>
          Draw it, or use a picture of it.
        </AppText>
      </ImageTile>
      {(imagePath !== null || isFileMissing) && (
        <>
          <Divider bold />
          <CardToolbar>
            {imagePath !== null && (
              <AppButton variant="text" icon="crop" label="Crop" onPress={() => section.cropStoredImage(imagePath)} />
            )}
            <RemoveImageButton section={section} label="Remove" />
          </CardToolbar>
        </>
      )}
    </OutlinedCard>
  );
}

const styles = StyleSheet.create({
  tile: { minHeight: 184, padding: SPACING.xxl },
  emptyTitle: { marginTop: SPACING.md, textAlign: 'center' },
  emptyText: { textAlign: 'center' },
});
