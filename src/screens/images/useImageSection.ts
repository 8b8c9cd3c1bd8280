import { useEffect, useEffectEvent } from 'react';
import type { ImageKind } from '../../domain/images/imageKind';
import type { Stroke } from '../../domain/images/strokeGeometry';
import { useCurrentResume } from '../../hooks/useCurrentResume';
import { useExclusiveTask } from '../../hooks/useExclusiveTask';
import { useMissingImages } from '../../hooks/useMissingImages';
import { useServices } from '../../hooks/useServices';
import { storeDrawnSignature } from '../../services/images/storeDrawnSignature';
import {
  openPickedImage,
  openStoredImage,
  storeEditedImage,
  type ImageEdit,
  type WorkingImage,
} from '../../services/images/workingImage';
import type { ImageSource } from '../../services/interfaces/images';
import { playHaptic } from '../../services/playHaptic';
import { describeWriteFailure } from '../../services/storage/describeWriteFailure';
import { updateResume } from '../../store/resumeStore';
import { showSnackbar } from '../../store/snackbarStore';
import { DENIED_CONTENT_BY_SOURCE } from './deniedContent';
import { pickImageForTarget, takeRecoveredImage } from './pickerRecovery';
import { useImageStep, type ImageStep } from './useImageStep';

export interface ImageSection {
  kind: ImageKind;
  /** `null` when there is no image, or when its file is missing. */
  imagePath: string | null;
  isFileMissing: boolean;
  step: ImageStep;
  isOpening: boolean;
  isSaving: boolean;
  showOverview: () => void;
  openSettings: () => void;
  startDrawing: () => void;
  pickImage: (source: ImageSource) => void;
  cropStoredImage: (path: string) => void;
  saveCrop: (image: WorkingImage, edit: ImageEdit) => void;
  saveDrawing: (strokes: readonly Stroke[]) => void;
  removeImage: () => void;
}

/** The state and actions of the current resume's photo or signature. A failed action changes nothing. */
export function useImageSection(kind: ImageKind): ImageSection {
  const services = useServices();
  const resume = useCurrentResume();
  const isFileMissing = useMissingImages(resume)[kind];
  const [step, setStep] = useImageStep();
  const openTask = useExclusiveTask((error) => describeWriteFailure(error, 'open the picture'));
  const saveTask = useExclusiveTask((error) => describeWriteFailure(error, `save the ${kind}`));
  const settingsTask = useExclusiveTask(() => 'Could not open settings.');
  const target = { resumeId: resume.id, kind };
  const openSettings = (): Promise<void> => settingsTask.runTask(() => services.systemSettings.openSettings());
  const showOverview = (): void => setStep({ name: 'overview' });
  const showCropper = (image: WorkingImage): void => setStep({ name: 'crop', image });

  function setImagePath(path: string | null): void {
    updateResume(resume.id, ({ personal }) => {
      personal[`${kind}Uri`] = path;
    });
  }

  function finishEditing(path: string): void {
    setImagePath(path);
    playHaptic('success');
    showOverview();
  }

  function explainDenial(source: ImageSource): void {
    if (step.name !== 'crop') return setStep({ name: 'denied', source });
    // Changing the step would discard the unsaved crop.
    showSnackbar(DENIED_CONTENT_BY_SOURCE[source].title, { label: 'Open settings', onPress: openSettings });
  }

  async function pickImage(source: ImageSource): Promise<void> {
    if (!(await services.imagePicker.requestPermission(source))) return explainDenial(source);
    if (step.name === 'denied') showOverview();
    const pickedImage = await pickImageForTarget(services.imagePicker, source, target);
    if (pickedImage) showCropper(await openPickedImage(services, kind, pickedImage));
  }

  const cropRecoveredImage = useEffectEvent(() => {
    const recoveredImage = takeRecoveredImage(target);
    if (recoveredImage) void openTask.runTask(() => openPickedImage(services, kind, recoveredImage).then(showCropper));
  });
  useEffect(() => cropRecoveredImage(), []);

  return {
    kind,
    imagePath: isFileMissing ? null : resume.personal[`${kind}Uri`],
    isFileMissing,
    step,
    isOpening: openTask.isRunning,
    isSaving: saveTask.isRunning,
    showOverview,
    openSettings,
    startDrawing: () => setStep({ name: 'draw' }),
    pickImage: (source) => openTask.runTask(() => pickImage(source)),
    cropStoredImage: (path) => openTask.runTask(() => openStoredImage(services, kind, path).then(showCropper)),
    saveCrop: (image, edit) => saveTask.runTask(() => storeEditedImage(services, image, edit).then(finishEditing)),
    saveDrawing: (strokes) => saveTask.runTask(() => storeDrawnSignature(services, strokes).then(finishEditing)),
    removeImage: () => setImagePath(null),
  };
}
