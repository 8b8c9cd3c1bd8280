import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '../../../components/AppIcon';
import { AppText } from '../../../components/AppText';
import { AppIconButton } from '../../../components/controls/AppIconButton';
import { OutlinedCard } from '../../../components/OutlinedCard';
import { growCrop, moveCrop } from '../../../domain/images/cropGeometry';
import type { CropShape } from '../../../domain/images/cropHandles';
import type { Bounds, Point } from '../../../domain/images/geometry';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { playHaptic } from '../../../services/playHaptic';
import { SPACING } from '../../../theme/tokens';
import type { CropControlProps } from './cropControlProps';
import { describeCrop } from './describeCrop';

interface StepButton extends Point {
  icon: IconName;
  label: string;
}

const STEP_RATIO = 0.05;

const MOVE_BUTTONS: StepButton[] = [
  { icon: 'arrow-left', label: 'Move left', x: -1, y: 0 },
  { icon: 'arrow-right', label: 'Move right', x: 1, y: 0 },
  { icon: 'arrow-up', label: 'Move up', x: 0, y: -1 },
  { icon: 'arrow-down', label: 'Move down', x: 0, y: 1 },
];

const RESIZE_BUTTONS_BY_SHAPE: Record<CropShape, StepButton[]> = {
  square: [
    { icon: 'arrow-collapse', label: 'Smaller', x: -1, y: -1 },
    { icon: 'arrow-expand', label: 'Larger', x: 1, y: 1 },
  ],
  free: [
    { icon: 'arrow-collapse-horizontal', label: 'Narrower', x: -1, y: 0 },
    { icon: 'arrow-expand-horizontal', label: 'Wider', x: 1, y: 0 },
    { icon: 'arrow-collapse-vertical', label: 'Shorter', x: 0, y: -1 },
    { icon: 'arrow-expand-vertical', label: 'Taller', x: 0, y: 1 },
  ],
};

/** Moves and resizes the crop in steps, for users who cannot drag. */
export function CropButtons({ crop, imageSize, shape, onChange }: CropControlProps): ReactNode {
  const stepPx = STEP_RATIO * Math.max(imageSize.width, imageSize.height);
  useAnnouncement(describeCrop(crop, imageSize));

  function renderRow(title: string, buttons: StepButton[], applyStep: (step: Point) => Bounds): ReactNode {
    return (
      <View style={styles.row}>
        <AppText variant="titleSmall" style={styles.title}>
          {title}
        </AppText>
        {buttons.map(({ icon, label, x, y }) => (
          <AppIconButton
            key={label}
            icon={icon}
            label={label}
            color="primary"
            onPress={() => {
              playHaptic('selection');
              onChange(applyStep({ x: x * stepPx, y: y * stepPx }));
            }}
          />
        ))}
      </View>
    );
  }

  return (
    <OutlinedCard style={styles.card}>
      {renderRow('Size', RESIZE_BUTTONS_BY_SHAPE[shape], (step) => growCrop(crop, step, imageSize, shape))}
      {renderRow('Move', MOVE_BUTTONS, (step) => moveCrop(crop, step, imageSize))}
    </OutlinedCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.xs, paddingLeft: SPACING.lg, paddingRight: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  title: { flex: 1 },
});
