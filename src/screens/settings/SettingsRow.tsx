import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { AppIcon, type IconName } from '../../components/AppIcon';
import { IconAvatar } from '../../components/IconAvatar';
import { ListRow } from '../../components/lists/ListRow';
import { useThemeColors } from '../../theme/themes';

interface SettingsRowProps {
  icon: IconName;
  title: string;
  subtitle?: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  onPress: () => void;
}

export function SettingsRow({ icon, isDestructive, isBusy, ...rowProps }: SettingsRowProps): ReactNode {
  const colors = useThemeColors();
  return (
    <ListRow
      {...rowProps}
      titleColor={isDestructive ? 'error' : 'onSurface'}
      leading={<IconAvatar icon={icon} tone={isDestructive ? 'error' : 'primary'} />}
      trailing={
        isBusy ? (
          <ActivityIndicator color={colors.primary} aria-label="In progress" />
        ) : (
          <AppIcon name="chevron-right" />
        )
      }
    />
  );
}
