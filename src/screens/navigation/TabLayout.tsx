import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppIcon, type IconName } from '../../components/AppIcon';
import { AppText } from '../../components/AppText';
import { OpacityPressable } from '../../components/controls/OpacityPressable';
import { BottomActionBar } from '../../components/layout/BottomActionBar';
import { useThemeColors } from '../../theme/themes';
import { MAX_BAR_FONT_SCALE, RADIUS, SPACING } from '../../theme/tokens';
import { RenderErrorBoundary } from '../errors/RenderErrorBoundary';

const TABS: { routeName: string; label: string; icon: IconName; selectedIcon: IconName }[] = [
  { routeName: 'index', label: 'Resumes', icon: 'file-account-outline', selectedIcon: 'file-account' },
  { routeName: 'letters', label: 'Cover Letters', icon: 'email-outline', selectedIcon: 'email' },
  { routeName: 'settings', label: 'Settings', icon: 'cog-outline', selectedIcon: 'cog' },
];

export function TabLayout(): ReactNode {
  return (
    <Tabs
      screenLayout={({ children }) => <RenderErrorBoundary isTab>{children}</RenderErrorBoundary>}
      screenOptions={{ headerShown: false }}
      tabBar={(tabBarProps) => <TabBar {...tabBarProps} />}
    />
  );
}

function TabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  const colors = useThemeColors();
  return (
    <BottomActionBar role="tablist" style={styles.bar}>
      {TABS.map(({ routeName, label, icon, selectedIcon }) => {
        const isSelected = state.routes[state.index]?.name === routeName;
        const color = isSelected ? 'primary' : 'onSurfaceVariant';
        return (
          <OpacityPressable
            key={routeName}
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(routeName)}
            style={styles.tab}
          >
            <View style={[styles.indicator, isSelected && { backgroundColor: colors.secondaryContainer }]}>
              <AppIcon name={isSelected ? selectedIcon : icon} color={color} />
            </View>
            <AppText variant="labelMedium" color={color} numberOfLines={1} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
              {label}
            </AppText>
          </OpacityPressable>
        );
      })}
    </BottomActionBar>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 0, paddingHorizontal: SPACING.sm, paddingVertical: 0 },
  tab: { flex: 1, alignItems: 'center', gap: SPACING.xs, paddingVertical: 10 },
  indicator: {
    width: 64,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.fab,
    overflow: 'hidden',
  },
});
