import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useThemeColors } from '../../theme/themes';
import { MAX_HEADING_FONT_SCALE, RADIUS, SPACING } from '../../theme/tokens';
import type { IconName } from '../AppIcon';
import { AppText } from '../AppText';
import { IconAvatar, type AvatarTone } from '../IconAvatar';

export interface DialogCardProps extends PropsWithChildren {
  title: string;
  message?: ReactNode;
  icon?: IconName;
  tone?: AvatarTone;
  actions: ReactNode;
}

/** A dialog's content, for an `Overlay`. It stays above the keyboard and scrolls when it does not fit. */
export function DialogCard({ title, message, icon, tone, actions, children }: DialogCardProps): ReactNode {
  const colors = useThemeColors();
  const insets = useSafeAreaInsets();
  const dialogStyle = {
    marginTop: insets.top + SPACING.md,
    marginBottom: insets.bottom + SPACING.md,
    backgroundColor: colors.surface,
    borderColor: colors.outlineVariant,
  };

  return (
    <KeyboardAvoidingView behavior="padding" pointerEvents="box-none" style={styles.container}>
      <View role="dialog" aria-label={title} style={[styles.dialog, dialogStyle]}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={styles.scrollView}
          contentContainerStyle={styles.content}
        >
          <View style={styles.introduction}>
            {icon && <IconAvatar icon={icon} tone={tone} size={56} />}
            <AppText
              role="heading"
              variant="titleLarge"
              maxFontSizeMultiplier={MAX_HEADING_FONT_SCALE}
              style={styles.centered}
            >
              {title}
            </AppText>
            {message !== undefined && (
              <AppText color="onSurfaceVariant" style={styles.centered}>
                {message}
              </AppText>
            )}
          </View>
          {children}
        </ScrollView>
        <View style={styles.actions}>{actions}</View>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xxl,
  },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 400,
    borderWidth: 1,
    borderRadius: RADIUS.sheet,
    overflow: 'hidden',
  },
  scrollView: { flexGrow: 0 },
  content: { gap: SPACING.md, padding: SPACING.xxl, paddingBottom: SPACING.sm },
  introduction: { alignItems: 'center', gap: SPACING.md },
  centered: { alignSelf: 'stretch', textAlign: 'center' },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
    padding: SPACING.xxl,
    paddingTop: SPACING.md,
  },
});
