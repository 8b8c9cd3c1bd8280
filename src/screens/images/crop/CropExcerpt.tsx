import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { PageExcerpt } from '../../../components/pages/PageExcerpt';
import { useCurrentResume } from '../../../hooks/useCurrentResume';
import { ServicesContext, useServices } from '../../../hooks/useServices';
import { storeEditedImage, type ImageEdit, type WorkingImage } from '../../../services/images/workingImage';
import type { Services } from '../../../services/Services';

// Images are processed one at a time, so a preview of every button press would delay Save.
const PREVIEW_DEBOUNCE_MS = 250;

/** Returns the path of a file with the latest `edit` applied. Each file is deleted once it is out of date. */
function usePreviewPath(services: Services, image: WorkingImage, edit: ImageEdit): string | null {
  const [previewPath, setPreviewPath] = useState<string | null>(null);

  useEffect(() => {
    let isCurrent = true;
    const timeoutId = setTimeout(() => {
      storeEditedImage(services, image, edit)
        .then((path) => (isCurrent ? setPreviewPath(path) : services.documentFiles.deletePath(path)))
        // Save runs the same operations and reports their failure.
        .catch(() => setPreviewPath(null));
    }, PREVIEW_DEBOUNCE_MS);
    return () => {
      isCurrent = false;
      clearTimeout(timeoutId);
    };
  }, [services, image, edit]);

  useEffect(() => {
    if (previewPath) return () => void services.documentFiles.deletePath(previewPath).catch(console.warn);
  }, [services, previewPath]);

  return previewPath;
}

/** "On your page" for a crop that is not saved yet. */
export function CropExcerpt({ image, edit }: { image: WorkingImage; edit: ImageEdit }): ReactNode {
  const services = useServices();
  const resume = useCurrentResume();
  // The preview is stored and read like a saved image, but in the cache.
  const previewServices = useMemo(() => ({ ...services, documentFiles: services.cacheFiles }), [services]);
  const previewPath = usePreviewPath(previewServices, image, edit);
  const previewResume = useMemo(
    () => ({ ...resume, personal: { ...resume.personal, [`${image.kind}Uri`]: previewPath } }),
    [resume, image.kind, previewPath],
  );

  if (!previewPath) return null;
  return (
    <ServicesContext value={previewServices}>
      <PageExcerpt resume={previewResume} sectionId={image.kind} />
    </ServicesContext>
  );
}
