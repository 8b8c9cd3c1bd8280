/** What else satisfies a keyword, in one direction only: a BSc is a bachelor's degree, but not the reverse. */
export const NARROWER_TERMS = new Map([
  ["bachelor's degree", ['Bachelor', 'BA', 'BS', 'BSc', 'BEng', 'BBA', 'BFA', 'BSN', 'BTech', 'BCom', 'LLB']],
  ["master's degree", ['Master of', 'Master in', 'MSc', 'MEng', 'MBA', 'MFA', 'MSN', 'MSW', 'MTech', 'MPH']],
  ['.NET', ['ASP.NET']],
  ['SQL', ['MySQL', 'PostgreSQL']],
]);
