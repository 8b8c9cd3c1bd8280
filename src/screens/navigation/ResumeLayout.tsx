import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { NotFoundScreen } from '../../components/NotFoundScreen';
import { CurrentResumeContext } from '../../hooks/useCurrentResume';
import { useResumeStore } from '../../store/resumeStore';
import { ScreenStack } from './ScreenStack';

export function ResumeLayout(): ReactNode {
  const { resumeId } = useLocalSearchParams<{ resumeId: string }>();
  // The key closes the previous resume's screens when a link leads to another resume.
  return <ResumeStack key={resumeId} resumeId={resumeId} />;
}

function ResumeStack({ resumeId }: { resumeId: string }): ReactNode {
  const storedResume = useResumeStore(({ resumeById }) => resumeById[resumeId]);
  // A resume that is deleted from its Editor stays rendered until the Editor has closed.
  const [initialResume] = useState(storedResume);
  const resume = storedResume ?? initialResume;

  if (!resume) return <NotFoundScreen title="Resume not found" text="It may have been deleted from this phone." />;
  return (
    <CurrentResumeContext value={resume}>
      <ScreenStack />
    </CurrentResumeContext>
  );
}
