import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorToken } from '../theme/colors';
import { useThemeColors } from '../theme/themes';
import { RADIUS, SPACING } from '../theme/tokens';
import { AppIcon, type IconName } from './AppIcon';
import { AppText } from './AppText';

const APPEARANCE_BY_TONE = {
  tip: { icon: 'lightbulb-on-outline', fill: 'tertiaryContainer', title: 'tertiary', text: 'onTertiaryContainer' },
  info: {
    icon: 'information-outline',
    fill: 'primaryContainer',
    title: 'onPrimaryContainer',
    text: 'onPrimaryContainer',
  },
  success: {
    icon: 'shield-check-outline',
    fill: 'successContainer',
    title: 'onSuccessContainer',
    text: 'onSuccessContainer',
  },
  warning: { icon: 'information-outline', fill: 'warningContainer', title: 'warning', text: 'warning' },
  error: { icon: 'alert-circle-outline', fill: 'errorContainer', title: 'onErrorContainer', text: 'onErrorContainer' },
} satisfies Record<string, { icon: IconName; fill: ColorToken; title: ColorToken; text: ColorToken }>;

interface NoticeCardProps extends PropsWithChildren {
  tone: keyof typeof APPEARANCE_BY_TONE;
  title: string;
  text: string;
  icon?: IconName;
}

/** A tinted message. `children` are its buttons. */
export function NoticeCard({ tone, title, text, icon, children }: NoticeCardProps): ReactNode {
  const colors = useThemeColors();
  const appearance = APPEARANCE_BY_TONE[tone];
  return (
    <View style={[styles.card, { backgroundColor: colors[appearance.fill] }]}>
      <AppIcon name={icon ?? appearance.icon} size={22} color={appearance.title} />
      <View style={styles.content}>
        <AppText variant="titleSmall" color={appearance.title}>
          {title}
        </AppText>
        <AppText variant="bodySmall" color={appearance.text}>
          {text}
        </AppText>
        {children ? <View style={styles.actions}>{children}</View> : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: SPACING.md, padding: SPACING.lg, borderRadius: RADIUS.card },
  content: { flex: 1, gap: 2 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    marginBottom: -SPACING.md,
    marginRight: -SPACING.sm,
  },
});
