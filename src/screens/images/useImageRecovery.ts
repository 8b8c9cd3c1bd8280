import { router } from 'expo-router';
import { useEffect } from 'react';
import { getSectionHref } from '../../components/navigation/getSectionHref';
import { useServices } from '../../hooks/useServices';
import { purgeTemporaryImages } from '../../services/images/purgeTemporaryImages';
import type { Services } from '../../services/Services';
import { recoverPickedImage } from './pickerRecovery';

async function reopenOrPurgeImages(services: Services): Promise<void> {
  const target = await recoverPickedImage(services.imagePicker);
  if (!target) return purgeTemporaryImages(services);
  // A second `navigate` in the same tick would replace the Editor instead of opening above it.
  router.push(`/resume/${target.resumeId}`);
  router.push(getSectionHref(target.resumeId, target.kind));
}

/** At launch, reopens the cropper for an image that was picked while Android destroyed the activity. */
export function useImageRecovery(): void {
  const services = useServices();
  useEffect(() => {
    // The next launch purges whatever a failure leaves in the cache.
    reopenOrPurgeImages(services).catch(console.warn);
  }, [services]);
}
