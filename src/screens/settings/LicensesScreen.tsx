import { Fragment, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { LabeledGroup } from '../../components/LabeledGroup';
import { AppHeader } from '../../components/layout/AppHeader';
import { Screen } from '../../components/layout/Screen';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { DividedCard } from '../../components/lists/DividedCard';
import { ListRow } from '../../components/lists/ListRow';
import { OutlinedCard } from '../../components/OutlinedCard';
import { SPACING } from '../../theme/tokens';
import { FONT_NOTICES } from './fontNotices';
import licenseSections from './openFontLicense.json';

export function LicensesScreen(): ReactNode {
  return (
    <Screen header={<AppHeader title="Font licenses" />}>
      <ScreenScrollView>
        <LabeledGroup label="Text fonts">
          <DividedCard dividerInset={SPACING.lg}>
            {FONT_NOTICES.map(({ familyName, copyright }) => (
              <ListRow key={familyName} title={familyName} subtitle={copyright} />
            ))}
          </DividedCard>
        </LabeledGroup>
        <LabeledGroup label="SIL Open Font License" hint="Version 1.1">
          <OutlinedCard style={styles.license}>
            {licenseSections.map(({ heading, paragraphs }) => (
              <Fragment key={heading}>
                <AppText role="heading" variant="labelMedium">
                  {heading}
                </AppText>
                <AppText variant="bodySmall" color="onSurfaceVariant">
                  {paragraphs.join('\n\n')}
                </AppText>
              </Fragment>
            ))}
          </OutlinedCard>
        </LabeledGroup>
        <LabeledGroup label="Icon font">
          <OutlinedCard>
            <ListRow
              title="Material Design Icons"
              subtitle="By Pictogrammers, under the Apache License 2.0 (https://www.apache.org/licenses/LICENSE-2.0)"
            />
          </OutlinedCard>
        </LabeledGroup>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  license: { gap: SPACING.md, padding: SPACING.lg },
});
