import type { LetterInput } from '../../src/document/content/resolveLetterContent';

/** The cover letter that goes with the modern template's sample resume. */
export const SAMPLE_LETTER: LetterInput = {
  addressee: 'Ms Helen Thornbury',
  company: 'Meridale Bank',
  subject: 'Application – Maya Okonedo',
  body: [
    'Dear Ms Thornbury,',
    'I am writing to apply for the Director of Product role at Meridale Bank. Your plan to give every small business a same-day view of its cash is the problem I have spent nine years working towards, and I would like to help you deliver it.',
    'At Larkspur Pay I lead the three squads behind onboarding, risk and billing. Our largest launch, instant payouts, began with forty interviews in cafés and repair shops. It now serves 140,000 merchants and brings in $18M a year. Before that, at Fernhill Market, I cut seller onboarding from six days to 40 minutes with no rise in fraud.',
    'Both results came from the same habits: stay close to customers, bring compliance in on the first day, and release in small steps that can be measured. I have hired and coached four product managers to work this way, and building that kind of team is the part of the job I enjoy most.',
    'My resume is attached. I would welcome a conversation about your plans for the coming year and where I could contribute first. Thank you for your time.',
    'Yours sincerely,',
  ].join('\n\n'),
};
