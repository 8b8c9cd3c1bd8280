import { z } from 'zod';
import { imageKindSchema } from '../../domain/images/imageKind';
import type { ImagePicker, ImageSource, PickedImage } from '../../services/interfaces/images';
import { getDraft, removeDraft, saveDraft } from '../../store/draftStore';
import { flushPendingWrites } from '../../store/persistence';
import { useResumeStore } from '../../store/resumeStore';

// Android can destroy the activity while the picker is open. The next launch then receives the image without context.
const TARGET_DRAFT_ID = { ownerId: 'imagePicker', formName: 'target' };

const pickerTargetSchema = z.object({ resumeId: z.string(), kind: imageKindSchema });

type PickerTarget = z.infer<typeof pickerTargetSchema>;

let recoveredPick: (PickerTarget & { image: PickedImage }) | null = null;

/** Launches the picker once `target` and every pending edit are stored. */
export async function pickImageForTarget(
  imagePicker: ImagePicker,
  source: ImageSource,
  target: PickerTarget,
): Promise<PickedImage | null> {
  saveDraft(TARGET_DRAFT_ID, target);
  try {
    await flushPendingWrites();
    return await imagePicker.pickImage(source);
  } finally {
    removeDraft(TARGET_DRAFT_ID);
  }
}

/** Looks for the result of an interrupted picker. If there is one, returns the target whose screen should take it. */
export async function recoverPickedImage(imagePicker: ImagePicker): Promise<PickerTarget | null> {
  const { data: target } = pickerTargetSchema.safeParse(getDraft(TARGET_DRAFT_ID));
  if (!target) return null;
  removeDraft(TARGET_DRAFT_ID);
  const image = await imagePicker.getPendingImage();
  if (!image || !useResumeStore.getState().resumeById[target.resumeId]) return null;
  recoveredPick = { ...target, image };
  return target;
}

/** Returns, once, the image that was recovered for `target`. */
export function takeRecoveredImage({ resumeId, kind }: PickerTarget): PickedImage | null {
  if (recoveredPick?.resumeId !== resumeId || recoveredPick.kind !== kind) return null;
  const { image } = recoveredPick;
  recoveredPick = null;
  return image;
}
