import { useEffect, useRef, useState } from 'react';
import { useServices } from '../../hooks/useServices';
import type { WorkingImage } from '../../services/images/workingImage';
import type { ImageProcessor, ImageSource } from '../../services/interfaces/images';

export type ImageStep =
  | { name: 'overview' }
  | { name: 'denied'; source: ImageSource }
  | { name: 'crop'; image: WorkingImage }
  | { name: 'draw' };

function releaseStep(imageProcessor: ImageProcessor, step: ImageStep): void {
  // The next launch purges a file that could not be deleted.
  if (step.name === 'crop') imageProcessor.deleteTemporaryImage(step.image.uri).catch(console.warn);
}

/** State that owns the working image of its step: the file is deleted when the step ends or the screen has closed. */
export function useImageStep(): [ImageStep, (step: ImageStep) => void] {
  const { imageProcessor } = useServices();
  const [step, setStep] = useState<ImageStep>({ name: 'overview' });
  const isMountedRef = useRef(false);

  useEffect(() => () => releaseStep(imageProcessor, step), [imageProcessor, step]);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  return [step, (nextStep) => (isMountedRef.current ? setStep(nextStep) : releaseStep(imageProcessor, nextStep))];
}
