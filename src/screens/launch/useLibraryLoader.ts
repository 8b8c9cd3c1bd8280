import { useEffect, useState } from 'react';
import { useServices } from '../../hooks/useServices';
import { getDefaultSettings } from '../../services/storage/getDefaultSettings';
import { loadLibrary } from '../../services/storage/loadLibrary';
import { undoInterruptedImport } from '../../store/importJournal';
import { startPersistence, stopPersistence } from '../../store/persistence';
import { showSnackbar } from '../../store/snackbarStore';

type LoadStatus = 'loading' | 'loaded' | 'failed' | 'retrying';

interface LibraryLoader {
  loadStatus: LoadStatus;
  retryLoad: () => void;
}

/** Loads the library into the stores and persists their changes until the component unmounts. */
export function useLibraryLoader(): LibraryLoader {
  const services = useServices();
  const [loadStatus, setLoadStatus] = useState<LoadStatus>('loading');
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    let isCancelled = false;
    loadLibrary(services, getDefaultSettings()).then(
      (library) => {
        if (isCancelled) return;
        startPersistence(services, library);
        if (undoInterruptedImport()) showSnackbar('The last import was interrupted, so nothing was imported.');
        setLoadStatus('loaded');
      },
      () => {
        if (!isCancelled) setLoadStatus('failed');
      },
    );
    return () => {
      isCancelled = true;
      stopPersistence();
    };
  }, [services, retryCount]);

  function retryLoad(): void {
    setLoadStatus('retrying');
    setRetryCount(retryCount + 1);
  }

  return { loadStatus, retryLoad };
}
