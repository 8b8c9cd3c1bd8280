import { Redirect } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { setPendingImport, usePendingImportStore } from '../../store/pendingImportStore';
import { ImportSummary } from './ImportSummary';

export function ImportScreen(): ReactNode {
  // The screen takes the file out of the store, so it is released on unmount and can be applied only from here.
  const [pendingImport] = useState(() => usePendingImportStore.getState().pendingImport);
  useEffect(() => setPendingImport(null), []);

  return pendingImport ? <ImportSummary {...pendingImport} /> : <Redirect href="/" />;
}
