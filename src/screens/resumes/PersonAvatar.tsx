import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppIcon } from '../../components/AppIcon';
import { AppText } from '../../components/AppText';
import { StoredImage } from '../../components/resume/StoredImage';
import { getInitials } from '../../domain/getInitials';
import type { Personal } from '../../domain/resume/resumeSchema';
import { useThemeColors } from '../../theme/themes';
import { RADIUS } from '../../theme/tokens';

/** The photo over the initials, which therefore also stand in for a missing image file. */
export function PersonAvatar({ personal }: { personal: Personal }): ReactNode {
  const colors = useThemeColors();
  const initials = getInitials(personal.fullName);
  return (
    <View aria-hidden style={[styles.circle, { backgroundColor: colors.primaryContainer }]}>
      {initials ? (
        <AppText variant="labelMedium" color="primary" allowFontScaling={false}>
          {initials}
        </AppText>
      ) : (
        <AppIcon name="account-outline" size={20} color="primary" />
      )}
      {personal.photoUri !== null && <StoredImage path={personal.photoUri} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    overflow: 'hidden',
  },
});
