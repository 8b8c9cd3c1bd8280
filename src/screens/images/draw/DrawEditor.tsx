import { useState, type ReactNode } from 'react';
import { Divider } from 'react-native-paper';
import { AppButton } from '../../../components/controls/AppButton';
import { ScreenScrollView } from '../../../components/layout/ScreenScrollView';
import { NoticeCard } from '../../../components/NoticeCard';
import type { Stroke } from '../../../domain/images/strokeGeometry';
import { CardToolbar } from '../CardToolbar';
import { EditorCard } from '../EditorCard';
import { ImageEditorScreen } from '../ImageEditorScreen';
import type { ImageSection } from '../useImageSection';
import { DrawingPad } from './DrawingPad';

export function DrawEditor({ section }: { section: ImageSection }): ReactNode {
  const [strokes, setStrokes] = useState<readonly Stroke[]>([]);
  const buttonProps = { variant: 'text', isCompact: true, isDisabled: strokes.length === 0 } as const;

  return (
    <ImageEditorScreen
      section={section}
      title="Draw signature"
      hasChanges={strokes.length > 0}
      onSave={() => section.saveDrawing(strokes)}
    >
      <EditorCard>
        <DrawingPad strokes={strokes} onStrokeEnd={(stroke) => setStrokes((current) => [...current, stroke])} />
        <Divider bold />
        <CardToolbar>
          <AppButton {...buttonProps} icon="undo" label="Undo" onPress={() => setStrokes(strokes.slice(0, -1))} />
          <AppButton {...buttonProps} icon="eraser" label="Clear" onPress={() => setStrokes([])} />
        </CardToolbar>
      </EditorCard>
      <ScreenScrollView>
        <NoticeCard
          tone="tip"
          title="Sign big"
          text="Use the whole pad. Only the ink is kept, and it is scaled to fit your page."
        />
      </ScreenScrollView>
    </ImageEditorScreen>
  );
}
