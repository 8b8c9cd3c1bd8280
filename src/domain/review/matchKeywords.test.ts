import { readJobAds } from '../../../dev/jobAds/readJobAds';
import {
  buildCustomEntry,
  buildCustomSection,
  buildExperience,
  buildResume,
  buildSkill,
  type ResumeOverrides,
} from '../../../tests/support/builders';
import { extractKeywords } from './extractKeywords';
import { matchKeywords } from './matchKeywords';

const isMatched = (keyword: string, overrides: ResumeOverrides) =>
  matchKeywords([keyword], buildResume(overrides)).matchedKeywords.includes(keyword);
const isInBullet = (keyword: string, text: string) =>
  isMatched(keyword, { experience: [buildExperience({ details: [text] })] });

it.each([
  ['SQL', 'Wrote sql daily.'],
  ['Dashboards', 'Built a dashboard.'],
  ['Negotiation', 'Negotiated 12 leases.'],
  ['Teaching', 'Taught 30 pupils.'],
  ['Query optimization', 'Led query optimisation.'],
  ['Problem solving', 'Ran problem-solving workshops.'],
  ['Project management', 'Managed projects worth $2M.'],
  ['Project management', 'Managed 12 large projects.'],
  ['Accounts receivable', 'Ran accounts payable and receivable.'],
  ['CRM', 'Logged calls in Salesforce.'],
  ['SEO', 'Led search engine optimization.'],
  ['Basic Life Support', 'Renewed BLS.'],
  ['Node.js', 'Moved to NodeJS.'],
  ['.NET', 'Built ASP.NET services.'],
  ['C++', 'Wrote C/C++.'],
  ['Go', 'Rebuilt pricing in Go, halving latency.'],
  ["Bachelor's degree", 'Earned a BSc.'],
  ['Gestión de proyectos', 'Gestion de proyectos.'],
])('finds %j in %j', (keyword, text) => {
  expect(isInBullet(keyword, text)).toBe(true);
});

it.each([
  ['Java', 'Wrote JavaScript.'],
  ['C', 'Wrote C++ and C#.'],
  ['C#', 'Wrote C and C++.'],
  ['.NET', 'Raised net revenue.'],
  ['R', 'Led R&D.'],
  ['Go', 'Led the go-live.'],
  ['Excel', 'Gave excellent service.'],
  ['Marketing', 'Opened a new market.'],
  ['ATS', 'Spoke at a conference.'],
  ['Accessibility', 'Granted access.'],
  ['Machining', 'Taught machine learning.'],
  ['Account management', 'Prepared management accounts.'],
  ['Accounting', 'Won 12 accounts.'],
  ['Project management', 'Closed the project. Management approved.'],
  ['Project management', 'Showed one project to management.'],
])('does not find %j in %j', (keyword, text) => {
  expect(isInBullet(keyword, text)).toBe(false);
});

it('reads added sections', () => {
  const section = buildCustomSection({ entries: [buildCustomEntry({ title: 'ACLS' })] });

  expect(isMatched('ACLS', { customSections: [section] })).toBe(true);
});

it.each<[string, ResumeOverrides]>([
  ['a hidden item', { skills: [buildSkill({ name: 'SQL', isHidden: true })] }],
  ['a hidden section', { personal: { objective: 'I write SQL.' }, hiddenSections: ['objective'] }],
  ['the stored ad and the title', { jobDescription: 'SQL', title: 'SQL' }],
])('ignores %s', (_kind, overrides) => {
  expect(isMatched('SQL', overrides)).toBe(false);
});

it.each(readJobAds('tuning'))('matches each keyword of the $name ad once it is a skill', ({ text }) => {
  const keywords = extractKeywords(text);
  const resume = buildResume({ skills: keywords.map((name) => buildSkill({ name })) });

  expect(matchKeywords(keywords, resume).missingKeywords).toEqual([]);
});
