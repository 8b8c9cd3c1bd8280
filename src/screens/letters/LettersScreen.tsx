import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { AdSlot } from '../../components/AdSlot';
import { AppHeader } from '../../components/layout/AppHeader';
import { DocumentListScreen } from '../../components/lists/DocumentListScreen';
import { NoticeCard } from '../../components/NoticeCard';
import type { CoverLetter } from '../../domain/coverLetter/coverLetterSchema';
import { useCoverLetters } from '../../hooks/useCoverLetters';
import { LetterCard } from './LetterCard';
import { LetterMenu } from './LetterMenu';
import { LettersEmptyState } from './LettersEmptyState';

function openNewLetter(): void {
  router.navigate('/letter/new');
}

export function LettersScreen(): ReactNode {
  const coverLetters = useCoverLetters();
  const [menuLetter, setMenuLetter] = useState<CoverLetter | null>(null);

  return (
    <>
      <DocumentListScreen
        header={<AppHeader leading="logo" title="Cover Letters" />}
        footer={<AdSlot slot="coverLetters" />}
        emptyState={<LettersEmptyState onCreate={openNewLetter} />}
        listTitle="Your letters"
        items={coverLetters}
        renderCard={(letter) => <LetterCard letter={letter} onOpenMenu={setMenuLetter} />}
        listFooter={
          <NoticeCard tone="tip" title="Write once, send anywhere" text="{company} is filled in each time you send." />
        }
        createLabel="New letter"
        onCreate={openNewLetter}
      />
      {menuLetter && <LetterMenu letter={menuLetter} onClose={() => setMenuLetter(null)} />}
    </>
  );
}
