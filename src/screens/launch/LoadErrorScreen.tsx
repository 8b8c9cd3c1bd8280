import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button, Text } from 'react-native-paper';

export function LoadErrorScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  return (
    <View>
      <Text>Could not open your resumes</Text>
      <Button onPress={onRetry}>Retry</Button>
    </View>
  );
}
