import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { SPACING } from '../../theme/tokens';

export const ATTACHMENT_THUMBNAIL_WIDTH = 40;

interface AttachmentRowProps extends PropsWithChildren {
  thumbnail: ReactNode;
  fileName: string;
  status: string;
  hasError?: boolean;
}

/** An attached PDF. `children` are its trailing icon or button. */
export function AttachmentRow({ thumbnail, fileName, status, hasError, children }: AttachmentRowProps): ReactNode {
  return (
    <View style={styles.row}>
      {thumbnail}
      <View accessible aria-label={`Attached: ${fileName}. ${status}`} style={styles.text}>
        <AppText variant="titleSmall" numberOfLines={1} ellipsizeMode="middle" style={styles.fileName}>
          {fileName}
        </AppText>
        <AppText variant="bodySmall" color={hasError ? 'error' : 'onSurfaceVariant'}>
          {status}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  text: { flex: 1, marginLeft: 10 },
  fileName: { fontSize: 14 },
});
