import type { TemplateExample } from '../template';

export const example: TemplateExample = {
  personal: {
    headline: 'Senior Product Manager, Payments',
    objective:
      'Product manager with nine years in payments and marketplaces. I turn customer research into products that small businesses use every day, and build teams that ship every week.',
    declaration: 'I confirm that the information above is true and complete.',
  },
  experience: [
    {
      role: 'Senior Product Manager',
      company: 'Larkspur Pay',
      location: 'Toronto',
      startMonth: '2022-03',
      endMonth: null,
      current: true,
      details: [
        'Launched instant payouts to 140,000 merchants, adding $18M a year.',
        'Raised checkout conversion from 71% to 79% through 32 experiments.',
        'Lead three squads in onboarding, risk and billing; coach four managers.',
      ],
    },
    {
      role: 'Product Manager',
      company: 'Fernhill Market',
      location: 'Montréal',
      startMonth: '2017-07',
      endMonth: '2022-02',
      current: false,
      details: [
        'Cut seller onboarding from six days to 40 minutes with no rise in fraud.',
        'Grew the mobile app from launch to 1.1 million monthly buyers in three years.',
      ],
    },
  ],
  education: [
    {
      degree: 'Master of Management',
      institution: 'Lakeshore School of Business',
      startMonth: '2015-09',
      endMonth: '2017-06',
      current: false,
      grade: 'GPA 3.9',
    },
    {
      degree: 'BSc Computer Science',
      institution: 'Port Ellery University',
      startMonth: '2011-09',
      endMonth: '2015-05',
      current: false,
      grade: 'Distinction',
    },
  ],
  projects: [
    {
      name: 'Tap to Invoice',
      role: 'Product lead',
      tech: 'NFC, Kotlin',
      description: 'Lets tradespeople bill and collect on site. Late payments fell by a third.',
    },
    {
      name: 'Open Fees Index',
      role: 'Founder',
      tech: 'Python, SQL',
      description: 'A public comparison of card fees, read by 25,000 shop owners each month.',
    },
  ],
  skills: [
    { name: 'Product strategy', level: 5 },
    { name: 'Experimentation', level: 5 },
    { name: 'User research', level: 4 },
    { name: 'SQL and analytics', level: 4 },
  ],
  achievements: [{ year: '2025', text: 'Product of the Year, Northern Fintech Forum, for instant payouts' }],
  languages: [
    { name: 'English', proficiency: 'native' },
    { name: 'French', proficiency: 'fluent' },
  ],
  hobbies: [{ text: 'Trail running' }, { text: 'Ceramics' }, { text: 'Jazz piano' }],
};
