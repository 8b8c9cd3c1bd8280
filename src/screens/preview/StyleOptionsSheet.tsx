import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Divider } from 'react-native-paper';
import type { SharedValue } from 'react-native-reanimated';
import { AppText } from '../../components/AppText';
import { AccentSwatches } from '../../components/controls/AccentSwatches';
import { AppButton } from '../../components/controls/AppButton';
import type { SegmentOption } from '../../components/controls/SegmentedControl';
import { SegmentedRow } from '../../components/controls/SegmentedRow';
import { SwitchRow } from '../../components/controls/SwitchRow';
import { BottomSheet } from '../../components/overlays/BottomSheet';
import type { FitResult } from '../../document/layout/pagedDocument';
import { getTemplate } from '../../document/templates/registry';
import type { Resume, ResumeStyle } from '../../domain/resume/resumeSchema';
import { changeStyle, resetStyle, setCustomAccentColor } from '../../domain/resume/styleOperations';
import { playHaptic } from '../../services/playHaptic';
import { updateResume } from '../../store/resumeStore';
import { useSettingsStore } from '../../store/settingsStore';
import { SPACING } from '../../theme/tokens';
import { FitStatus } from './FitStatus';

// At large font scales the sheet scrolls instead of covering the page.
const MAX_HEIGHT_RATIO = 0.58;

const TEXT_SIZE_OPTIONS: SegmentOption<ResumeStyle['textSize']>[] = [
  { value: 'small', label: 'Small' },
  { value: 'medium', label: 'Medium' },
  { value: 'large', label: 'Large' },
];

const SPACING_OPTIONS: SegmentOption<ResumeStyle['spacing']>[] = [
  { value: 'tight', label: 'Tight' },
  { value: 'normal', label: 'Normal' },
  { value: 'airy', label: 'Airy' },
];

interface StyleOptionsSheetProps {
  resume: Resume;
  fit: FitResult;
  topPosition: SharedValue<number>;
  onClose: () => void;
}

export function StyleOptionsSheet({ resume, fit, topPosition, onClose }: StyleOptionsSheetProps): ReactNode {
  const settings = useSettingsStore();
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_RATIO;

  function handleStyleChange(changes: Partial<ResumeStyle>): void {
    updateResume(resume.id, (current) => changeStyle(current, changes));
  }

  function handleAccentChange(accentColor: string): void {
    updateResume(resume.id, (current) => setCustomAccentColor(current, accentColor));
  }

  function handleReset(): void {
    playHaptic('selection');
    updateResume(resume.id, (current) => resetStyle(current, getTemplate(current.templateId), settings));
  }

  return (
    <BottomSheet isBackdropVisible={false} maxHeight={maxHeight} topPosition={topPosition} onClose={onClose}>
      <View style={styles.header}>
        <AppText role="heading" variant="titleLarge" style={styles.title}>
          Style
        </AppText>
        <AppButton isCompact variant="text" label="Reset" onPress={handleReset} />
        <AppButton isCompact label="Done" onPress={onClose} />
      </View>
      <AccentSwatches label="Accent color" value={resume.accentColor} onChange={handleAccentChange} />
      <View style={styles.controls}>
        <SegmentedRow
          label="Text size"
          options={TEXT_SIZE_OPTIONS}
          value={resume.style.textSize}
          onChange={(textSize) => handleStyleChange({ textSize })}
        />
        <SegmentedRow
          label="Spacing"
          options={SPACING_OPTIONS}
          value={resume.style.spacing}
          onChange={(spacing) => handleStyleChange({ spacing })}
        />
        <Divider bold />
        <SwitchRow
          label="Fit to one page"
          value={resume.style.fitToOnePage}
          onChange={(fitToOnePage) => handleStyleChange({ fitToOnePage })}
        >
          <FitStatus fit={fit} />
        </SwitchRow>
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xl,
    paddingBottom: SPACING.sm,
  },
  title: { flex: 1 },
  controls: { gap: SPACING.sm, paddingHorizontal: SPACING.xl },
});
