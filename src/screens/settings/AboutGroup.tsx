import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { IconAvatar } from '../../components/IconAvatar';
import { LabeledGroup } from '../../components/LabeledGroup';
import { ListRow } from '../../components/lists/ListRow';
import { RowDivider } from '../../components/lists/RowDivider';
import { OutlinedCard } from '../../components/OutlinedCard';
import { SettingsRow } from './SettingsRow';

export function AboutGroup(): ReactNode {
  return (
    <LabeledGroup label="About">
      <OutlinedCard>
        <ListRow
          title="Privacy"
          subtitle="Hireleaf collects no data. An iPhone’s own iCloud or computer backup can include the app’s files."
          leading={<IconAvatar icon="shield-check-outline" tone="neutral" />}
        />
        <RowDivider />
        <ListRow
          title="Version"
          subtitle={Constants.expoConfig?.version}
          leading={<IconAvatar icon="information-outline" tone="neutral" />}
        />
        <RowDivider />
        <SettingsRow icon="format-font" title="Font licenses" onPress={() => router.navigate('/licenses')} />
      </OutlinedCard>
    </LabeledGroup>
  );
}
