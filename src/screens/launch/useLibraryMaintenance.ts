import { useEffect } from 'react';
import { useServices } from '../../hooks/useServices';
import { purgeExports } from '../../services/exports/purgeExports';
import { getLibraryWriter } from '../../store/persistence';

// Long enough for the first screen to finish rendering.
const MAINTENANCE_DELAY_MS = 3000;

/** Purges old exports and repairs recovery copies in the background. The next launch retries a failure. */
export function useLibraryMaintenance(isLoaded: boolean): void {
  const services = useServices();

  // Not delayed, because a later purge could delete an export of this session.
  useEffect(() => {
    purgeExports(services).catch(console.warn);
  }, [services]);

  useEffect(() => {
    if (!isLoaded) return;
    const abortController = new AbortController();
    const timeoutId = setTimeout(() => {
      getLibraryWriter().repairDocuments(abortController.signal).catch(console.warn);
    }, MAINTENANCE_DELAY_MS);
    return () => {
      clearTimeout(timeoutId);
      abortController.abort();
    };
  }, [isLoaded]);
}
