import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { flushPendingWrites } from '../../store/persistence';
import { LoadErrorScreen } from './LoadErrorScreen';
import { useLibraryLoader } from './useLibraryLoader';
import { useLibraryMaintenance } from './useLibraryMaintenance';

void SplashScreen.preventAutoHideAsync();

/** Renders `children` once the stores hold the stored library, and persists every change while it is mounted. */
export function LibraryGate({ children }: PropsWithChildren): ReactNode {
  const { loadStatus, retryLoad } = useLibraryLoader();
  useLibraryMaintenance(loadStatus === 'loaded');

  useEffect(() => {
    if (loadStatus !== 'loading') SplashScreen.hide();
  }, [loadStatus]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') void flushPendingWrites();
    });
    return () => subscription.remove();
  }, []);

  if (loadStatus === 'loading') return null;
  if (loadStatus === 'loaded') return children;
  return <LoadErrorScreen isRetrying={loadStatus === 'retrying'} onRetry={retryLoad} />;
}
