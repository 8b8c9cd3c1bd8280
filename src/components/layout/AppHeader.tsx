import { Image } from 'expo-image';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useThemeColors } from '../../theme/themes';
import { MAX_BAR_FONT_SCALE, SPACING } from '../../theme/tokens';
import { AppText } from '../AppText';
import { AppIconButton } from '../controls/AppIconButton';
import { navigateBack } from '../navigation/navigateBack';

interface AppHeaderProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  leading?: 'logo' | 'back' | 'close';
  onLeadingPress?: () => void;
}

/** The top bar of every screen. `children` are its actions. */
export function AppHeader({
  title,
  subtitle,
  leading = 'back',
  onLeadingPress = navigateBack,
  children,
}: AppHeaderProps): ReactNode {
  const colors = useThemeColors();
  const insets = useSafeAreaInsets();
  const barStyle = {
    paddingTop: insets.top,
    backgroundColor: colors.elevation.level2,
    borderColor: colors.outlineVariant,
  };

  return (
    <View style={[styles.bar, barStyle]}>
      <View style={styles.row}>
        {leading === 'logo' && (
          <Image aria-hidden source={require('../../../assets/icons/logo.png')} style={styles.logo} />
        )}
        {leading === 'back' && (
          <AppIconButton icon="arrow-left" label="Back" color="onSurface" onPress={onLeadingPress} />
        )}
        {leading === 'close' && <AppIconButton icon="close" label="Close" color="onSurface" onPress={onLeadingPress} />}
        <View style={styles.titles}>
          <AppText role="heading" variant="titleLarge" numberOfLines={1} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {title}
          </AppText>
          {subtitle !== undefined && (
            <AppText
              variant="bodySmall"
              color="onSurfaceVariant"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              style={styles.subtitle}
            >
              {subtitle}
            </AppText>
          )}
        </View>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderBottomWidth: 1 },
  row: { minHeight: 64, flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACING.xs },
  logo: { width: 34, height: 34, marginLeft: SPACING.md, marginRight: SPACING.sm },
  titles: { flex: 1, paddingHorizontal: SPACING.xs },
  subtitle: { fontSize: 12, lineHeight: 16 },
});
