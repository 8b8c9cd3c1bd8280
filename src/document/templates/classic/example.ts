import type { TemplateExample } from '../template';

export const example: TemplateExample = {
  personal: {
    headline: 'Chartered Accountant and Audit Manager',
    objective:
      'Audit manager with eleven years in manufacturing and charity accounts, known for clean year-end closes and plain advice to boards. Seeking a financial controller role in a growing business.',
    declaration: 'I confirm that the information above is true and complete.',
  },
  experience: [
    {
      role: 'Audit Manager',
      company: 'Harrowgate & Finch LLP',
      location: 'Bristol',
      startMonth: '2021-09',
      endMonth: null,
      current: true,
      details: [
        'Lead 24 statutory audits a year for clients with turnover of £8 million to £310 million.',
        'Shortened the average audit by nine days by moving controls testing ahead of year end.',
        'Coach a team of eleven; all six trainees passed their final examinations at the first attempt.',
      ],
    },
    {
      role: 'Senior Auditor',
      company: 'Pellam Rowe Accountants',
      location: 'Bath',
      startMonth: '2015-09',
      endMonth: '2021-08',
      current: false,
      details: [
        'Recovered £1.2 million of overpaid duty for a food manufacturer after a review of import records.',
        'Prepared consolidated statements for a group of fourteen companies in three currencies.',
      ],
    },
  ],
  education: [
    {
      degree: 'BSc Accounting and Finance',
      institution: 'University of Westmere',
      startMonth: '2012-09',
      endMonth: '2015-06',
      current: false,
      grade: 'First-class honours',
    },
  ],
  projects: [
    {
      name: 'Journal Testing Toolkit',
      role: 'Project lead',
      tech: 'SQL, Power BI',
      description: 'Replaced manual sampling with full-ledger analysis, now used on every audit in four offices.',
    },
  ],
  skills: [
    { name: 'Financial reporting', level: 5 },
    { name: 'Group consolidation', level: 5 },
    { name: 'Internal controls', level: 4 },
    { name: 'Corporate tax', level: 4 },
    { name: 'Cash forecasting', level: 4 },
    { name: 'Data analysis', level: 3 },
  ],
  achievements: [
    { year: '2024', text: 'Manager of the Year, West Country Practice Awards' },
    { year: '2018', text: 'Regional prize for the highest mark in Corporate Reporting' },
  ],
  languages: [
    { name: 'English', proficiency: 'native' },
    { name: 'French', proficiency: 'fluent' },
  ],
  hobbies: [{ text: 'Choral singing' }, { text: 'Rowing' }, { text: 'Bookbinding' }],
};
