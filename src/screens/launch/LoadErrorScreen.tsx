import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { AppButton } from '../../components/controls/AppButton';
import { EmptyState } from '../../components/EmptyState';
import { BadgedPageIllustration } from '../../components/pages/BadgedPageIllustration';
import { useThemeColors } from '../../theme/themes';

interface LoadErrorScreenProps {
  isRetrying: boolean;
  onRetry: () => void;
}

export function LoadErrorScreen({ isRetrying, onRetry }: LoadErrorScreenProps): ReactNode {
  const colors = useThemeColors();
  return (
    <SafeAreaView style={[styles.screen, { backgroundColor: colors.background }]}>
      <EmptyState
        illustration={<BadgedPageIllustration icon="alert-circle-outline" tone="error" />}
        title="Could not open your resumes"
        text="This phone’s storage did not respond. Nothing was changed or deleted. If it happens again, restart your phone."
      >
        <AppButton icon="refresh" label="Try again" isBusy={isRetrying} onPress={onRetry} />
      </EmptyState>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
