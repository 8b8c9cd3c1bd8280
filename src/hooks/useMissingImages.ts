import { useCallback } from 'react';
import type { MissingImages } from '../domain/images/imageKind';
import type { Resume } from '../domain/resume/resumeSchema';
import { useAsyncValue } from './useAsyncValue';
import { useServices } from './useServices';

function useIsFileMissing(path: string | null): boolean {
  const { documentFiles } = useServices();
  const isFileMissing = useCallback(
    async () => path !== null && !(await documentFiles.hasFile(path)),
    [documentFiles, path],
  );
  const { value, isLoading } = useAsyncValue(isFileMissing);
  return !isLoading && value === true;
}

export function useMissingImages({ personal }: Resume): MissingImages {
  return { photo: useIsFileMissing(personal.photoUri), signature: useIsFileMissing(personal.signatureUri) };
}
