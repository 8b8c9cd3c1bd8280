export interface StarterText {
  label: string;
  /** Square brackets mark the parts that the user must replace. */
  text: string;
}

export const OBJECTIVE_STARTERS: readonly StarterText[] = [
  {
    label: 'Experienced',
    text: '[Job title] with [number] years in [field]. Known for [strength], most recently [result with a number]. Looking to bring that record to a [target role] position.',
  },
  {
    label: 'Graduate',
    text: '[Degree] graduate with hands-on experience in [skill] and [skill] from [project or placement]. Looking for a first role as a [target role].',
  },
  {
    label: 'Internship',
    text: '[Subject] student at [school], seeking an internship in [field] from [month]. I bring [skill] and [skill], proven in [course or project].',
  },
  {
    label: 'Career change',
    text: '[Job title] moving into [new field], with [number] years of [transferable skill]. Recently completed [course or project], and ready to apply it as a [target role].',
  },
];

export const DECLARATION_STARTERS: readonly StarterText[] = [
  { label: 'Short', text: 'I confirm that the information above is accurate.' },
  {
    label: 'Formal',
    text: 'I hereby declare that the information given above is true and correct to the best of my knowledge and belief.',
  },
  {
    label: 'Data consent',
    text: 'I consent to the processing of the personal data in this resume for the purpose of this recruitment process.',
  },
];
