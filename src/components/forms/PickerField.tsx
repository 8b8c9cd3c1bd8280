import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/tokens';
import { AppIcon, type IconName } from '../AppIcon';
import { AppText } from '../AppText';
import { AppIconButton } from '../controls/AppIconButton';
import { OpacityPressable } from '../controls/OpacityPressable';
import { FieldFooter } from './FieldFooter';
import { FIELD_HEIGHT, FieldOutline } from './FieldOutline';

interface PickerFieldProps {
  label: string;
  /** The formatted value, or `null` when there is none. */
  text: string | null;
  placeholder: string;
  icon: IconName;
  isRequired?: boolean;
  isDisabled?: boolean;
  errorMessage?: string;
  onPress: () => void;
  /** When set, a field with a value shows a clear button instead of `icon`. */
  onClear?: () => void;
}

/** Looks like a text field and opens a picker. */
export function PickerField({
  label,
  text,
  placeholder,
  icon,
  isRequired,
  isDisabled,
  errorMessage,
  onPress,
  onClear,
}: PickerFieldProps): ReactNode {
  const hasError = errorMessage !== undefined;
  const isClearable = onClear !== undefined && text !== null;

  return (
    <View>
      <FieldOutline label={isRequired ? `${label} *` : label} hasError={hasError}>
        <View style={styles.row}>
          <OpacityPressable
            role="button"
            aria-label={label}
            accessibilityValue={{ text: text ?? 'Not set' }}
            accessibilityHint={errorMessage}
            disabled={isDisabled}
            onPress={() => onPress()}
            style={[styles.row, styles.button]}
          >
            <AppText
              variant="bodyLarge"
              color={text === null || isDisabled ? 'onSurfaceVariant' : 'onSurface'}
              numberOfLines={2}
              style={styles.text}
            >
              {text ?? placeholder}
            </AppText>
            {hasError && <AppIcon name="alert-circle" size={22} color="error" />}
            {!hasError && !isClearable && !isDisabled && <AppIcon name={icon} size={22} />}
          </OpacityPressable>
          {isClearable && <AppIconButton icon="close" label={`Clear ${label}`} onPress={onClear} />}
        </View>
      </FieldOutline>
      <FieldFooter errorMessage={errorMessage} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  button: {
    flex: 1,
    minHeight: FIELD_HEIGHT,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.md,
    paddingVertical: SPACING.md,
  },
  text: { flex: 1 },
});
