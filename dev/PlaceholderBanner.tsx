import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

export function PlaceholderBanner(): ReactElement {
  const { colors } = useTheme();
  const textStyle = { color: colors.onSurfaceVariant };
  return (
    <View accessible aria-label="Advertisement" style={[styles.banner, { backgroundColor: colors.surfaceVariant }]}>
      <Text variant="labelSmall" style={[styles.badge, textStyle, { borderColor: colors.outline }]}>
        Ad
      </Text>
      <Text variant="bodySmall" style={textStyle}>
        Placeholder banner
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: 50,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  badge: { paddingHorizontal: 5, borderWidth: 1, borderRadius: 4 },
});
