import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider, TouchableRipple } from 'react-native-paper';
import { SPACING } from '../../theme/tokens';
import { AppIcon, type IconName } from '../AppIcon';
import { AppText } from '../AppText';

export interface SheetAction {
  icon: IconName;
  label: string;
  description?: string;
  /** Shown in red, below a divider. */
  isDestructive?: boolean;
  isHidden?: boolean;
  /** For an action that leads to another step of the same menu component, such as a confirmation. */
  keepsMenuOpen?: boolean;
  onPress: () => void;
}

interface SheetActionsProps {
  actions: SheetAction[];
  /** Called before the pressed action. */
  onClose: () => void;
}

/** The menu rows of a `BottomSheet`. */
export function SheetActions({ actions, onClose }: SheetActionsProps): ReactNode {
  function handlePress(action: SheetAction): void {
    if (!action.keepsMenuOpen) onClose();
    action.onPress();
  }

  return actions
    .filter((action) => !action.isHidden)
    .map((action) => (
      <Fragment key={action.label}>
        {action.isDestructive && <Divider bold style={styles.divider} />}
        <TouchableRipple
          role="button"
          aria-label={action.label}
          accessibilityHint={action.description}
          onPress={() => handlePress(action)}
        >
          <View style={styles.row}>
            <AppIcon name={action.icon} color={action.isDestructive ? 'error' : 'onSurfaceVariant'} />
            <View style={styles.text}>
              <AppText variant="bodyLarge" color={action.isDestructive ? 'error' : 'onSurface'}>
                {action.label}
              </AppText>
              {action.description !== undefined && (
                <AppText variant="bodySmall" color="onSurfaceVariant">
                  {action.description}
                </AppText>
              )}
            </View>
          </View>
        </TouchableRipple>
      </Fragment>
    ));
}

const styles = StyleSheet.create({
  divider: { marginVertical: SPACING.sm },
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.xxl,
    paddingVertical: SPACING.sm,
  },
  text: { flex: 1 },
});
