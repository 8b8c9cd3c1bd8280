import { useEffect, useRef } from 'react';
import { dismissSnackbar, showSnackbar, useSnackbarStore, type SnackbarAction } from '../../store/snackbarStore';

/** Returns a function that offers Undo for a change to a form's values. The offer ends when the form closes. */
export function useUndoSnackbar(): (text: string, onUndo: () => void) => void {
  const actionRef = useRef<SnackbarAction>(null);

  useEffect(() => {
    return () => {
      if (useSnackbarStore.getState().transientMessage?.action === actionRef.current) dismissSnackbar();
    };
  }, []);

  return (text, onUndo) => {
    actionRef.current = { label: 'Undo', onPress: onUndo };
    showSnackbar(text, actionRef.current);
  };
}
