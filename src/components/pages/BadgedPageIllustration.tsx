import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useThemeColors } from '../../theme/themes';
import { RADIUS } from '../../theme/tokens';
import type { IconName } from '../AppIcon';
import { IconAvatar, type AvatarTone } from '../IconAvatar';
import { IllustrationCircle } from './IllustrationCircle';
import { PageFrame } from './PageFrame';
import { PageSkeleton } from './PageSkeleton';
import { SamplePage } from './SamplePage';

interface BadgedPageIllustrationProps {
  icon: IconName;
  tone?: AvatarTone;
  /** Shows this sample page instead of a skeleton. */
  sampleName?: string;
}

/** An `EmptyState` illustration: a tilted page with an icon badge. */
export function BadgedPageIllustration({ icon, tone, sampleName }: BadgedPageIllustrationProps): ReactNode {
  const colors = useThemeColors();
  return (
    <IllustrationCircle>
      {(diameter) => (
        <>
          <View style={styles.page}>
            {sampleName ? (
              <SamplePage name={sampleName} width={diameter * 0.6} />
            ) : (
              <PageFrame width={diameter * 0.56}>
                <PageSkeleton />
              </PageFrame>
            )}
          </View>
          <View style={[styles.badge, { borderColor: colors.background }]}>
            <IconAvatar icon={icon} tone={tone} size={Math.round(diameter * 0.24)} />
          </View>
        </>
      )}
    </IllustrationCircle>
  );
}

const styles = StyleSheet.create({
  page: { transform: [{ rotate: '-4deg' }] },
  badge: { position: 'absolute', top: 0, right: '11%', borderWidth: 4, borderRadius: RADIUS.full },
});
