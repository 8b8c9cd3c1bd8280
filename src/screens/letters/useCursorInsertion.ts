import { useRef, useState } from 'react';
import type { TextInputProps } from 'react-native';

interface TextSelection {
  start: number;
  end: number;
}

export type SelectionProps = Pick<TextInputProps, 'selection' | 'onSelectionChange' | 'onChange'>;

interface CursorInsertion {
  /** For the text input whose cursor is tracked. */
  selectionProps: SelectionProps;
  /** Returns `text` with `insertion` in place of the selection, or at its end when it has had no cursor yet. */
  insertAtCursor: (text: string, insertion: string) => string;
  /** For when code replaces the whole text, after which iOS does not report the moved cursor. */
  resetSelection: () => void;
}

export function useCursorInsertion(): CursorInsertion {
  const selectionRef = useRef<TextSelection>(null);
  // The selection is controlled only until the input's next event: a controlled cursor lags behind fast typing.
  const [requestedSelection, setRequestedSelection] = useState<TextSelection>();

  function insertAtCursor(text: string, insertion: string): string {
    const { start, end } = selectionRef.current ?? { start: text.length, end: text.length };
    const textBeforeCursor = text.slice(0, Math.min(start, end)) + insertion;
    selectionRef.current = { start: textBeforeCursor.length, end: textBeforeCursor.length };
    setRequestedSelection(selectionRef.current);
    return textBeforeCursor + text.slice(Math.max(start, end));
  }

  function resetSelection(): void {
    selectionRef.current = null;
  }

  return {
    insertAtCursor,
    resetSelection,
    selectionProps: {
      selection: requestedSelection,
      onChange: () => setRequestedSelection(undefined),
      onSelectionChange: ({ nativeEvent }) => {
        selectionRef.current = nativeEvent.selection;
        setRequestedSelection(undefined);
      },
    },
  };
}
