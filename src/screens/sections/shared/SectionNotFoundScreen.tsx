import type { ReactNode } from 'react';
import { NotFoundScreen } from '../../../components/NotFoundScreen';

export function SectionNotFoundScreen({ title = 'Section not found' }: { title?: string }): ReactNode {
  return <NotFoundScreen title={title} text="It may have been deleted from this resume." />;
}
