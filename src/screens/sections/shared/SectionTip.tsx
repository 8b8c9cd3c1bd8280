import type { ReactNode } from 'react';
import { NoticeCard } from '../../../components/NoticeCard';
import type { CustomSectionPreset } from '../../../domain/resume/itemSchemas';
import type { SectionKey } from '../../../domain/resume/sectionIds';

type TipTopic = Exclude<SectionKey, 'photo' | 'signature'> | CustomSectionPreset;

const TIP_BY_TOPIC: Record<TipTopic, { title: string; text: string }> = {
  personal: {
    title: 'Share only what they need',
    text: 'Email, phone and city are usually enough. Add a birth date only where employers expect one.',
  },
  headline: { title: 'Name the job you want', text: 'Use the title from the job ad, then add your specialty.' },
  objective: { title: 'Keep it to three sentences', text: 'Say who you are, what you do best and what you want next.' },
  declaration: {
    title: 'Only where it is expected',
    text: 'Common in India and parts of Europe. Leave it empty for the US and the UK.',
  },
  experience: { title: 'Lead with your latest job', text: 'The first entry gets the closest read.' },
  education: { title: 'Still studying?', text: 'Set End to the month you will finish, and it prints as “Expected”.' },
  projects: { title: 'Say what came of it', text: 'Name your part and the result: users, time saved or a grade.' },
  skills: {
    title: 'Use the words of the job ad',
    text: 'Recruiters search for exact terms. Eight to twelve is plenty.',
  },
  achievements: { title: 'Give it a scale', text: '“First of 40 teams” says more than “Won a competition”.' },
  languages: { title: 'Be honest about your level', text: 'An interviewer may switch language to check.' },
  hobbies: { title: 'Be specific', text: '“Trail running” starts a conversation. “Sports” does not.' },
  certifications: {
    title: 'Required licenses go first',
    text: 'Add the number and expiration date if employers check them.',
  },
  volunteering: { title: 'Treat it like a job', text: 'Say what you were responsible for and who it helped.' },
  publications: { title: 'Pick the most relevant', text: 'A few that fit the job say more than a full list.' },
  references: { title: 'Ask them first', text: 'Check that each person is happy to be contacted.' },
  custom: { title: 'Make it earn its space', text: 'Keep the entries that help you get this job.' },
};

export function SectionTip({ topic }: { topic: TipTopic }): ReactNode {
  return <NoticeCard tone="tip" {...TIP_BY_TOPIC[topic]} />;
}
