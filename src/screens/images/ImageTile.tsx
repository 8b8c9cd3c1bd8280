import type { PropsWithChildren, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { OpacityPressable } from '../../components/controls/OpacityPressable';
import { StoredImage } from '../../components/resume/StoredImage';
import { PAGE_COLORS } from '../../theme/colors';
import { useThemeColors } from '../../theme/themes';
import type { ImageSection } from './useImageSection';

interface ImageTileProps extends PropsWithChildren {
  section: ImageSection;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  style: StyleProp<ViewStyle>;
}

/** Shows the section's image on white, or `children` when it has none, and a spinner while another one opens. */
export function ImageTile({
  section: { imagePath, isOpening },
  label,
  onPress,
  style,
  children,
}: ImageTileProps): ReactNode {
  const colors = useThemeColors();
  return (
    <OpacityPressable
      role="button"
      aria-label={label}
      aria-busy={isOpening}
      disabled={isOpening}
      onPress={() => onPress()}
      style={[
        styles.centered,
        styles.tile,
        { backgroundColor: imagePath ? PAGE_COLORS.paper : colors.surfaceVariant },
        style,
      ]}
    >
      {imagePath ? (
        <StoredImage aria-hidden path={imagePath} contentFit="contain" style={styles.image} />
      ) : (
        !isOpening && children
      )}
      {isOpening && (
        <View style={[StyleSheet.absoluteFill, styles.centered, { backgroundColor: colors.scrim }]}>
          <ActivityIndicator aria-hidden size="large" color={PAGE_COLORS.paper} />
        </View>
      )}
    </OpacityPressable>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  tile: { overflow: 'hidden' },
  image: { flexGrow: 1, alignSelf: 'stretch' },
});
