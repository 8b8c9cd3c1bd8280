import type { TemplateExample } from '../template';

export const example: TemplateExample = {
  personal: {
    headline: 'Chief Operating Officer',
    objective:
      'Operations leader with twenty years in industrial and energy businesses. I take multinational organisations through growth and integration, and leave them safer, simpler and more profitable.',
    declaration: 'The information above is true and complete.',
  },
  experience: [
    {
      role: 'Chief Operating Officer',
      company: 'Northmark Energy Group',
      location: 'London',
      startMonth: '2020-01',
      endMonth: null,
      current: true,
      details: [
        'Accountable for £2.3 billion in revenue and 7,400 people in eleven countries.',
        'Lifted operating margin from 9% to 15% while halving lost-time injuries.',
        'Integrated three acquisitions, delivering £120 million in annual savings.',
      ],
    },
    {
      role: 'Managing Director, Europe',
      company: 'Calder & Voss Industries',
      location: 'Rotterdam',
      startMonth: '2013-03',
      endMonth: '2019-12',
      current: false,
      details: [
        'Returned a loss-making division to profit in seven quarters.',
        'Built a service business that grew to 31% of regional revenue.',
      ],
    },
    {
      role: 'Vice President, Supply Chain',
      company: 'Fjellstrom Marine',
      location: 'Oslo',
      startMonth: '2006-08',
      endMonth: '2013-02',
      current: false,
      details: ['Released €85 million of working capital across nine plants.'],
    },
  ],
  education: [
    {
      degree: 'Master of Business Administration',
      institution: 'Aldwick Business School',
      startMonth: '2004-09',
      endMonth: '2006-06',
      current: false,
      grade: 'Distinction',
    },
  ],
  projects: [
    {
      name: 'North Sea Service Hub',
      role: 'Executive sponsor',
      tech: null,
      description: 'A £340 million offshore wind base, opened four months ahead of plan.',
    },
  ],
  skills: [
    { name: 'Operating strategy', level: 0 },
    { name: 'Merger integration', level: 0 },
    { name: 'Board governance', level: 0 },
    { name: 'Capital allocation', level: 0 },
    { name: 'Safety leadership', level: 0 },
    { name: 'Union negotiation', level: 0 },
  ],
  achievements: [
    { year: '2024', text: 'Operations Leader of the Year, European Industry Circle' },
    { year: '2021', text: 'Appointed non-executive director, Tidewell Ports' },
  ],
  languages: [
    { name: 'Norwegian', proficiency: 'native' },
    { name: 'English', proficiency: 'fluent' },
    { name: 'Dutch', proficiency: 'conversational' },
  ],
  hobbies: [{ text: 'Offshore sailing' }, { text: 'Chamber music' }, { text: 'Nordic skiing' }],
};
