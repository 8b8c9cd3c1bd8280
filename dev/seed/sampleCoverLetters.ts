import type { CoverLetter } from '../../src/domain/coverLetter/coverLetterSchema';

export const SAMPLE_COVER_LETTERS: CoverLetter[] = [
  {
    id: 'sample-product-letter',
    title: 'Product roles',
    addressee: 'Ms Alvarez',
    company: 'Northwind Pay',
    body: [
      'I am applying for the Senior Product Manager role at {company}. For eight years I have built payment products that small businesses rely on every day.',
      'Most recently I led the team that cut onboarding from five days to one, and raised activation by 18%. I would like to bring the same focus to {company}.',
      'Kind regards,\n{fullName}',
    ].join('\n\n'),
    updatedAt: '2026-12-18T09:30:00.000Z',
  },
  {
    id: 'sample-internship-letter',
    title: 'Summer internship',
    addressee: 'Hiring team',
    company: 'Brightwater Labs',
    body: [
      'I am in my third year of university and would love to spend the summer learning from the team at {company}.',
      'My coursework and two student projects taught me to test ideas with real people early. I am available from June to September.',
      'Sincerely,\n{fullName}',
    ].join('\n\n'),
    updatedAt: '2026-11-30T16:05:00.000Z',
  },
  {
    id: 'sample-open-letter',
    title: 'Open application',
    addressee: '',
    company: '',
    body: [
      'I have followed the work of {company} for some time and would like to be considered for future openings. My resume is attached.',
      'Best wishes,\n{fullName}',
    ].join('\n\n'),
    updatedAt: '2026-10-12T11:45:00.000Z',
  },
];
