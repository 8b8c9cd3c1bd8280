import { GENERIC_ADDRESSEE } from './greeting';

export interface LetterStarter {
  title: string;
  body: string;
}

function createStarter(title: string, paragraphs: string[]): LetterStarter {
  return { title, body: [`Dear ${GENERIC_ADDRESSEE},`, ...paragraphs, 'Kind regards,\n{fullName}'].join('\n\n') };
}

/** Each starter is complete without edits, so no "[your skill]" prompt can reach an employer. */
export const LETTER_STARTERS = [
  createStarter('Internship', [
    'I would like to join {company} as an intern. My studies have given me the foundations, and I now want to test them on real work, beside people who do it well.',
    'Coursework and team projects have taught me to ask good questions, take feedback and finish on time. I am happy to begin with the small tasks and earn the larger ones.',
    'My resume is attached. I would welcome a short conversation about where I could be most useful to {company}, and which dates would suit your team.',
  ]),
  createStarter('First job', [
    'I am applying to begin my career at {company}. I am looking for a team where I can take on real responsibility early and be measured by the quality of my work.',
    'My education has taught me to learn an unfamiliar subject quickly, explain it clearly and see a task through when it gets difficult. My resume shows where I have already put those habits to use.',
    'I would be glad to meet and hear what {company} needs from this role in its first months. Thank you for considering my application.',
  ]),
  createStarter('Experienced', [
    'I am applying to join {company} because the role builds directly on the work I have done best, and gives me room to take it further.',
    'In each position I have held, I have been trusted with problems that had no obvious answer. I find out what matters most, agree on a plan with the people involved and stay accountable for the outcome. My resume sets out the results.',
    'I would welcome a conversation about the priorities at {company} for the coming year, and where I could contribute first. Thank you for your time.',
  ]),
];
