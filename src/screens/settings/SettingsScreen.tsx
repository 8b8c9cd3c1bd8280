import type { ReactNode } from 'react';
import { AppHeader } from '../../components/layout/AppHeader';
import { Screen } from '../../components/layout/Screen';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { NoticeCard } from '../../components/NoticeCard';
import { AboutGroup } from './AboutGroup';
import { DataGroup } from './DataGroup';
import { PreferencesGroup } from './PreferencesGroup';

export function SettingsScreen(): ReactNode {
  return (
    <Screen isTab header={<AppHeader leading="logo" title="Settings" />}>
      <ScreenScrollView>
        <NoticeCard
          tone="success"
          title="Your data stays on this phone"
          text="No account, no tracking. Nothing is sent anywhere unless you share it."
        />
        <PreferencesGroup />
        <DataGroup />
        <AboutGroup />
      </ScreenScrollView>
    </Screen>
  );
}
