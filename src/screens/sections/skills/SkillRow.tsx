import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { AppButton } from '../../../components/controls/AppButton';
import { AppIconButton } from '../../../components/controls/AppIconButton';
import { buildMoveActions } from '../../../components/lists/buildMoveActions';
import type { Skill } from '../../../domain/resume/itemSchemas';
import { useIsLargeFontScale } from '../../../hooks/useIsLargeFontScale';
import { useThemeColors } from '../../../theme/themes';
import { RADIUS, SPACING } from '../../../theme/tokens';
import { NameRow } from '../quickAdd/NameRow';
import type { ItemList } from '../shared/useItemList';
import { LevelDots } from './LevelDots';
import { LevelPicker } from './LevelPicker';
import { SKILL_LEVEL_LABELS } from './skillLevels';

const EXPAND_DURATION_MS = 200;

interface SkillRowProps {
  list: ItemList<Skill>;
  skill: Skill;
  isExpanded: boolean;
  dragHandle: ReactNode;
  onToggle: () => void;
  onRename: () => void;
  onEditGroup: () => void;
}

export function SkillRow({
  list,
  skill,
  isExpanded,
  dragHandle,
  onToggle,
  onRename,
  onEditGroup,
}: SkillRowProps): ReactNode {
  const colors = useThemeColors();
  const isLargeFontScale = useIsLargeFontScale();
  const index = list.items.findIndex(({ id }) => id === skill.id);
  const name = list.getLabel(skill);
  const expandedStyle = [
    { backgroundColor: colors.elevation.level1 },
    index === 0 && styles.firstRow,
    index === list.items.length - 1 && styles.lastRow,
  ];
  // At large font scales the name needs the width of the row, so these buttons move below the levels.
  const nameButtons = (
    <>
      <AppIconButton icon="pencil-outline" label={`Rename ${name}`} onPress={onRename} />
      <AppIconButton icon="trash-can-outline" label={`Delete ${name}`} onPress={() => list.deleteItem(skill)} />
    </>
  );

  return (
    <View style={isExpanded && expandedStyle}>
      <NameRow
        name={name}
        subtitle={compact([SKILL_LEVEL_LABELS[skill.level], skill.group]).join(' · ')}
        isHidden={skill.isHidden}
        isExpanded={isExpanded}
        trailing={!isExpanded && !isLargeFontScale && <LevelDots level={skill.level} />}
        onPress={onToggle}
      >
        {isExpanded && !isLargeFontScale && nameButtons}
        {dragHandle}
      </NameRow>
      {isExpanded && (
        <Animated.View entering={FadeIn.duration(EXPAND_DURATION_MS)}>
          <LevelPicker value={skill.level} onChange={(level) => list.updateItem({ ...skill, level })} />
          <View style={styles.actions}>
            <AppButton variant="text" icon="tag-outline" label="Group" onPress={onEditGroup} />
            <AppButton
              variant="text"
              icon={skill.isHidden ? 'eye-outline' : 'eye-off-outline'}
              label={skill.isHidden ? 'Show' : 'Hide'}
              onPress={() => list.updateItem({ ...skill, isHidden: !skill.isHidden })}
              style={styles.lastTextButton}
            />
            <View style={styles.iconButtons}>
              {isLargeFontScale && nameButtons}
              {buildMoveActions(index, list.items.length, list.moveItem).map(({ icon, label, onPress }) => (
                <AppIconButton key={label} icon={icon} label={label} onPress={onPress} />
              ))}
            </View>
          </View>
        </Animated.View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  firstRow: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  lastRow: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
  actions: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', padding: SPACING.xs },
  iconButtons: { flexDirection: 'row' },
  lastTextButton: { marginRight: 'auto' },
});
