import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppIcon } from '../../components/AppIcon';
import { AppHeader } from '../../components/layout/AppHeader';
import { Screen } from '../../components/layout/Screen';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { NoticeCard } from '../../components/NoticeCard';
import { OutlinedCard } from '../../components/OutlinedCard';
import { PageExcerpt } from '../../components/pages/PageExcerpt';
import { TEMPLATES } from '../../document/templates/registry';
import { useCurrentResume } from '../../hooks/useCurrentResume';
import { SPACING } from '../../theme/tokens';
import { ImageTile } from './ImageTile';
import { NotPrintedNotice } from './NotPrintedNotice';
import { RemoveImageButton } from './RemoveImageButton';
import { SourceButtons } from './SourceButtons';
import type { ImageSection } from './useImageSection';

const TEMPLATE_NAMES_WITHOUT_PHOTO = TEMPLATES.filter(({ hasPhoto }) => !hasPhoto).map(({ name }) => name);

export function PhotoOverview({ section }: { section: ImageSection }): ReactNode {
  const resume = useCurrentResume();
  return (
    <Screen header={<AppHeader title="Photo" />}>
      <ScreenScrollView>
        <NotPrintedNotice section={section} />
        <OutlinedCard style={styles.card}>
          <ImageTile
            section={section}
            label={section.imagePath ? 'Replace photo' : 'Add photo'}
            onPress={() => section.pickImage('gallery')}
            style={styles.tile}
          >
            <AppIcon
              name={section.isFileMissing ? 'image-broken-variant' : 'account-outline'}
              size={88}
              color="outline"
            />
          </ImageTile>
          <SourceButtons section={section} />
          <RemoveImageButton section={section} label="Remove photo" />
        </OutlinedCard>
        <PageExcerpt resume={resume} sectionId="photo" />
        <NoticeCard
          tone="tip"
          title="A photo is optional"
          text={`Some employers prefer no photo. ${TEMPLATE_NAMES_WITHOUT_PHOTO.join(' and ')} always leave it out.`}
        />
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, padding: SPACING.lg },
  tile: {
    alignSelf: 'center',
    width: 184,
    height: 184,
    marginTop: SPACING.sm,
    marginBottom: SPACING.lg,
    borderRadius: 24,
  },
});
