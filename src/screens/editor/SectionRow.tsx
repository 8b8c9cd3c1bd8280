import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { AppIcon } from '../../components/AppIcon';
import { AppText } from '../../components/AppText';
import { AppIconButton } from '../../components/controls/AppIconButton';
import { IconAvatar } from '../../components/IconAvatar';
import { getSectionHref } from '../../components/navigation/getSectionHref';
import { getSectionLabels } from '../../components/resume/sectionLabels';
import { StoredImage } from '../../components/resume/StoredImage';
import { StatusLine } from '../../components/StatusLine';
import type { Resume } from '../../domain/resume/resumeSchema';
import type { SectionId } from '../../domain/resume/sectionIds';
import { toggleSectionVisibility } from '../../domain/resume/sectionOperations';
import { useIsLargeFontScale } from '../../hooks/useIsLargeFontScale';
import { playHaptic } from '../../services/playHaptic';
import { updateResume } from '../../store/resumeStore';
import { useThemeColors } from '../../theme/themes';
import { RADIUS, SPACING } from '../../theme/tokens';
import type { SectionStatus } from './getSectionStatus';

const APPEARANCE_BY_STATE = {
  empty: { avatarTone: 'neutral', statusIcon: 'circle-outline', iconColor: 'outline', textColor: 'onSurfaceVariant' },
  complete: {
    avatarTone: 'primary',
    statusIcon: 'check-circle',
    iconColor: 'secondary',
    textColor: 'onSurfaceVariant',
  },
  flagged: { avatarTone: 'errorOnContainer', statusIcon: 'alert-circle', iconColor: 'error', textColor: 'error' },
} as const;

interface SectionRowProps {
  resume: Resume;
  sectionId: SectionId;
  status: SectionStatus;
  dragHandle?: ReactNode;
  onLongPress?: () => void;
}

export function SectionRow({ resume, sectionId, status, dragHandle, onLongPress }: SectionRowProps): ReactNode {
  const colors = useThemeColors();
  // At large font scales the title needs the avatar's width.
  const hasAvatar = !useIsLargeFontScale();
  const { title, icon } = getSectionLabels(resume, sectionId);
  const { avatarTone, statusIcon, iconColor, textColor } = APPEARANCE_BY_STATE[status.state];
  const isHidden = resume.hiddenSections.includes(sectionId);
  const statusText = isHidden ? `${status.text} · Hidden` : status.text;
  const photoPath = sectionId === 'photo' && status.state === 'complete' ? resume.personal.photoUri : null;
  const avatar = photoPath ? (
    <StoredImage aria-hidden path={photoPath} style={styles.photo} />
  ) : (
    <IconAvatar icon={icon} tone={isHidden ? 'neutral' : avatarTone} />
  );

  function handleToggle(): void {
    playHaptic('selection');
    updateResume(resume.id, (current) => toggleSectionVisibility(current, sectionId));
  }

  return (
    <View style={[styles.row, status.state === 'flagged' && { backgroundColor: colors.errorContainer }]}>
      <TouchableRipple
        role="button"
        aria-label={title}
        accessibilityHint={statusText}
        onPress={() => router.navigate(getSectionHref(resume.id, sectionId))}
        onLongPress={onLongPress}
        style={styles.fill}
      >
        <View style={[styles.row, styles.content]}>
          {hasAvatar && avatar}
          <View style={[styles.fill, styles.text]}>
            <AppText variant="titleSmall" color={isHidden ? 'onSurfaceVariant' : 'onSurface'}>
              {title}
            </AppText>
            <StatusLine
              icon={statusIcon}
              iconColor={isHidden ? 'outline' : iconColor}
              color={textColor}
              text={statusText}
            />
          </View>
          {sectionId === 'personal' && (
            <View style={styles.chevron}>
              <AppIcon name="chevron-right" />
            </View>
          )}
        </View>
      </TouchableRipple>
      {sectionId !== 'personal' && (
        <AppIconButton
          icon={isHidden ? 'eye-off-outline' : 'eye-outline'}
          label={`Show ${title}`}
          isChecked={!isHidden}
          onPress={handleToggle}
        />
      )}
      {dragHandle}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  content: { minHeight: 60, gap: 14, paddingLeft: SPACING.lg, paddingVertical: SPACING.sm },
  text: { gap: 2 },
  photo: { width: 40, height: 40, borderRadius: RADIUS.full },
  chevron: { paddingRight: SPACING.md },
});
