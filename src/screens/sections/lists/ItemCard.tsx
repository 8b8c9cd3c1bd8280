import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { AppIconButton } from '../../../components/controls/AppIconButton';
import { OpacityPressable } from '../../../components/controls/OpacityPressable';
import { OutlinedCard } from '../../../components/OutlinedCard';
import { getTranslation } from '../../../document/content/getTranslation';
import { useIsLargeFontScale } from '../../../hooks/useIsLargeFontScale';
import { SPACING } from '../../../theme/tokens';
import { TYPE_SCALE } from '../../../theme/typography';
import type { ItemDetails } from './describeItems';
import { HIDDEN_TEXT, HiddenLabel } from './HiddenLabel';

const PRESENT_TEXT = getTranslation('en').labels.present;

interface ItemCardProps extends ItemDetails {
  title: string;
  isHidden: boolean;
  dragHandle: ReactNode;
  onPress: () => void;
  onOpenMenu: () => void;
}

export function ItemCard({
  title,
  subtitle,
  note,
  period,
  isHidden,
  dragHandle,
  onPress,
  onOpenMenu,
}: ItemCardProps): ReactNode {
  const areControlsSideBySide = !useIsLargeFontScale();
  const textColor = isHidden ? 'onSurfaceVariant' : 'onSurface';
  return (
    <OutlinedCard style={styles.card}>
      <OpacityPressable
        role="button"
        aria-label={title}
        accessibilityHint={compact([subtitle, note, period, isHidden && HIDDEN_TEXT]).join(', ')}
        onPress={onPress}
        onLongPress={onOpenMenu}
        style={styles.content}
      >
        <AppText variant="titleMedium" color={textColor} numberOfLines={3}>
          {title}
        </AppText>
        {subtitle || note ? (
          <AppText color="onSurfaceVariant" numberOfLines={2}>
            <AppText color={textColor}>{subtitle}</AppText>
            {subtitle && note ? ` · ${note}` : note}
          </AppText>
        ) : null}
        {period ? <PeriodText period={period} /> : null}
        {isHidden && <HiddenLabel />}
      </OpacityPressable>
      <View style={areControlsSideBySide && styles.controlRow}>
        <AppIconButton icon="dots-vertical" label={`Actions for ${title}`} onPress={onOpenMenu} />
        {dragHandle}
      </View>
    </OutlinedCard>
  );
}

function PeriodText({ period }: { period: string }): ReactNode {
  const isCurrent = period.endsWith(PRESENT_TEXT);
  return (
    <AppText variant="bodySmall" color="onSurfaceVariant" numberOfLines={2}>
      {isCurrent ? period.slice(0, -PRESENT_TEXT.length) : period}
      {isCurrent && (
        <AppText variant="bodySmall" color="secondary" style={styles.present}>
          {PRESENT_TEXT}
        </AppText>
      )}
    </AppText>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.xs },
  content: { flex: 1, gap: 3, paddingLeft: SPACING.lg, paddingVertical: 14 },
  controlRow: { flexDirection: 'row' },
  present: { fontFamily: TYPE_SCALE.labelMedium.fontFamily },
});
