import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { IconAvatar } from '../../components/IconAvatar';
import { LabeledGroup } from '../../components/LabeledGroup';
import { DividedCard } from '../../components/lists/DividedCard';
import { ListRow } from '../../components/lists/ListRow';
import { SettingsRow } from './SettingsRow';

export function AboutGroup(): ReactNode {
  return (
    <LabeledGroup label="About">
      <DividedCard>
        <ListRow
          title="Privacy"
          subtitle="Hireleaf collects no data. An iPhone’s own iCloud or computer backup can include the app’s files."
          leading={<IconAvatar icon="shield-check-outline" tone="neutral" />}
        />
        <ListRow
          title="Version"
          subtitle={Constants.expoConfig?.version}
          leading={<IconAvatar icon="information-outline" tone="neutral" />}
        />
        <SettingsRow icon="format-font" title="Font licenses" onPress={() => router.navigate('/licenses')} />
      </DividedCard>
    </LabeledGroup>
  );
}
