import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { AppIcon, type IconName } from '../../components/AppIcon';
import { AppText } from '../../components/AppText';
import type { ColorToken } from '../../theme/colors';
import { SPACING } from '../../theme/tokens';

interface SummaryLinkProps {
  icon: IconName;
  title: string;
  status: string;
  /** Emphasizes the status in this color. */
  statusColor?: ColorToken;
  onPress: () => void;
}

export function SummaryLink({ icon, title, status, statusColor, onPress }: SummaryLinkProps): ReactNode {
  return (
    <TouchableRipple role="button" aria-label={title} accessibilityHint={status} onPress={onPress} style={styles.link}>
      <View style={styles.row}>
        <AppIcon name={icon} size={22} color="primary" />
        <View style={styles.text}>
          <AppText variant="titleSmall">{title}</AppText>
          <AppText
            variant={statusColor ? 'labelMedium' : 'bodySmall'}
            color={statusColor ?? 'onSurfaceVariant'}
            style={styles.status}
          >
            {status}
          </AppText>
        </View>
        <AppIcon name="chevron-right" size={20} />
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  link: { flexGrow: 1, minWidth: '46%' },
  row: { minHeight: 56, flexDirection: 'row', alignItems: 'center', padding: SPACING.sm, paddingLeft: SPACING.lg },
  text: { flexGrow: 1, marginLeft: SPACING.md },
  status: { fontSize: 12, lineHeight: 16 },
});
