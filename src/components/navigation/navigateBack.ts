import { router } from 'expo-router';

/** Goes back, or to the Resumes tab when a link opened the current screen without history. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
