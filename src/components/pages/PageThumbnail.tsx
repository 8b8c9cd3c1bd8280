import { useIsFocused } from 'expo-router';
import { useCallback, type ReactNode } from 'react';
import { hasFullName } from '../../domain/resume/sectionContent';
import type { Resume } from '../../domain/resume/resumeSchema';
import { useAsyncValue } from '../../hooks/useAsyncValue';
import { useServices } from '../../hooks/useServices';
import { renderResumeThumbnail } from '../../services/pdf/renderResumeThumbnail';
import { useSettingsStore } from '../../store/settingsStore';
import { PageFrame } from './PageFrame';
import { PageSkeleton } from './PageSkeleton';
import { StaticPageView } from './StaticPageView';
import { usePageHeight } from './usePageHeight';

interface PageThumbnailProps {
  /** Must keep its identity between renders; each new object renders the page again. */
  resume: Resume;
  width: number;
  isVisible?: boolean;
}

/** The live first page of `resume` over a skeleton. Its web view exists only while visible on the focused screen. */
export function PageThumbnail({ resume, width, isVisible = true }: PageThumbnailProps): ReactNode {
  const isFocused = useIsFocused();
  const height = usePageHeight(width);
  const hasName = hasFullName(resume);

  return (
    <PageFrame width={width} height={height}>
      <PageSkeleton isNameMissing={!hasName} />
      {hasName && isFocused && isVisible && <LivePage resume={resume} width={width} height={height} />}
    </PageFrame>
  );
}

function LivePage({ resume, width, height }: { resume: Resume; width: number; height: number }): ReactNode {
  const services = useServices();
  const settings = useSettingsStore();
  const loadPage = useCallback(() => renderResumeThumbnail(services, resume, settings), [services, resume, settings]);
  // After a failure the skeleton stays; Preview reports the cause.
  const { value: page } = useAsyncValue(loadPage);
  return page && <StaticPageView page={page} width={width} height={height} />;
}
