import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../AppText';
import { AppIconButton } from '../controls/AppIconButton';
import { OutlinedCard } from '../OutlinedCard';
import { ThumbnailRow } from '../pages/ThumbnailRow';

interface DocumentCardProps extends PropsWithChildren {
  title: string;
  /** The details in `children`, as one sentence for screen readers. */
  accessibilityHint: string;
  thumbnail: ReactNode;
  onPress: () => void;
  onOpenActions: () => void;
}

/** A resume or cover letter in a list. `children` are the details below its title. */
export function DocumentCard({
  title,
  accessibilityHint,
  thumbnail,
  onPress,
  onOpenActions,
  children,
}: DocumentCardProps): ReactNode {
  return (
    <OutlinedCard>
      <TouchableRipple
        role="button"
        aria-label={title}
        accessibilityHint={accessibilityHint}
        onPress={onPress}
        onLongPress={onOpenActions}
      >
        <ThumbnailRow thumbnail={thumbnail}>
          <AppText variant="titleMedium" numberOfLines={2} style={styles.title}>
            {title}
          </AppText>
          {children}
        </ThumbnailRow>
      </TouchableRipple>
      <View style={styles.overflowButton}>
        <AppIconButton icon="dots-vertical" label={`Actions for ${title}`} onPress={onOpenActions} />
      </View>
    </OutlinedCard>
  );
}

const styles = StyleSheet.create({
  title: { marginRight: SPACING.xxl },
  overflowButton: { position: 'absolute', top: 3, right: 0 },
});
