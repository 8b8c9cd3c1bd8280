import { useCallback } from 'react';
import { buildFileName } from '../domain/buildFileName';
import type { Resume } from '../domain/resume/resumeSchema';
import { layoutResume } from '../services/pdf/layoutResume';
import { useSettingsStore } from '../store/settingsStore';
import { usePdf, type Pdf } from './usePdf';
import { useServices } from './useServices';

export function useResumePdf(resume: Resume, { shouldPrint }: { shouldPrint: boolean }): Pdf {
  const services = useServices();
  const settings = useSettingsStore();
  const layoutDocument = useCallback(() => layoutResume(services, resume, settings), [services, resume, settings]);
  return usePdf({ layoutDocument, fileName: buildFileName(resume.personal.fullName, 'Resume', 'pdf'), shouldPrint });
}
