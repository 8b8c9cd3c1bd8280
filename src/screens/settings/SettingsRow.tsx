import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native-paper';
import { AppIcon, type IconName } from '../../components/AppIcon';
import { IconAvatar } from '../../components/IconAvatar';
import { ListRow } from '../../components/lists/ListRow';

interface SettingsRowProps {
  icon: IconName;
  title: string;
  subtitle?: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  onPress: () => void;
}

export function SettingsRow({ icon, isDestructive, isBusy, ...rowProps }: SettingsRowProps): ReactNode {
  return (
    <ListRow
      {...rowProps}
      titleColor={isDestructive ? 'error' : 'onSurface'}
      leading={<IconAvatar icon={icon} tone={isDestructive ? 'error' : 'primary'} />}
      trailing={isBusy ? <ActivityIndicator aria-label="In progress" /> : <AppIcon name="chevron-right" />}
    />
  );
}
