/** Maximum text lengths in characters. Form schemas enforce them; stored schemas do not. */
export const MAX_LENGTH = {
  title: 60,
  fullName: 80,
  heading: 40,
  headline: 120,
  singleLine: 120,
  detail: 300,
  objective: 800,
  description: 2000,
  letterBody: 10_000,
  jobDescription: 20_000,
} as const;

/** Maximum item counts. Screens enforce them; stored schemas do not. */
export const MAX_COUNT = {
  listItems: 20,
  skills: 30,
  details: 10,
  links: 5,
  customSections: 10,
} as const;
