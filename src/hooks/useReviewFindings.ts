import { useIsFocused } from 'expo-router';
import { useCallback, useMemo, useState } from 'react';
import { EXAMPLE_TEXTS } from '../document/exampleTexts';
import { getTemplate } from '../document/templates/registry';
import type { MissingImages } from '../domain/images/imageKind';
import type { Resume } from '../domain/resume/resumeSchema';
import { hasFullName } from '../domain/resume/sectionContent';
import { type ChecklistResult, runChecklist } from '../domain/review/runChecklist';
import { layoutResume } from '../services/pdf/layoutResume';
import { useSettingsStore } from '../store/settingsStore';
import { useAsyncValue } from './useAsyncValue';
import { useServices } from './useServices';

/** Returns `null` until the pages are laid out, and after a layout failure, whose cause Preview reports. */
function useHasShortSecondPage(currentResume: Resume): boolean | null {
  const services = useServices();
  const settings = useSettingsStore();
  const isFocused = useIsFocused();
  // Edits made on a screen above this one cost one layout, when this screen regains focus.
  const [resume, setResume] = useState(currentResume);
  if (isFocused && resume !== currentResume) setResume(currentResume);

  const measureOverflow = useCallback(async () => {
    if (!hasFullName(resume) || resume.style.fitToOnePage) return null;
    return (await layoutResume(services, resume, settings)).hasShortSecondPage;
  }, [services, resume, settings]);
  return useAsyncValue(measureOverflow).value ?? null;
}

/** Runs the checklist on `resume`. The page check joins the result once the pages are laid out. */
export function useReviewFindings(resume: Resume, missingImages: MissingImages): ChecklistResult {
  const hasShortSecondPage = useHasShortSecondPage(resume);
  const photo = missingImages.photo && getTemplate(resume.templateId).hasPhoto;
  const { signature } = missingImages;
  return useMemo(
    () =>
      runChecklist(resume, { exampleTexts: EXAMPLE_TEXTS, hasShortSecondPage, missingImages: { photo, signature } }),
    [resume, hasShortSecondPage, photo, signature],
  );
}
