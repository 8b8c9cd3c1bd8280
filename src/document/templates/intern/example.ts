import type { TemplateExample } from '../template';

export const example: TemplateExample = {
  personal: {
    headline: 'Marketing student seeking a summer internship',
    objective:
      'Second-year student who loves finding out why people choose what they choose. I would like to spend the summer helping a small brand team plan, write and measure its campaigns.',
    declaration: 'The details above are true to the best of my knowledge.',
  },
  experience: [
    {
      role: 'Social Media Volunteer',
      company: 'Second Paw Rescue',
      location: 'Melbourne',
      startMonth: '2026-03',
      endMonth: null,
      current: true,
      details: [
        'Grew the shelter’s following from 900 to 4,200 in eight months.',
        'Wrote and filmed weekly stories that led to 37 adoptions.',
      ],
    },
  ],
  education: [
    {
      degree: 'Bachelor of Commerce, Marketing',
      institution: 'Yarrabend University',
      startMonth: '2025-02',
      endMonth: null,
      current: true,
      grade: 'Distinction average',
    },
    {
      degree: 'Certificate of Education',
      institution: 'Wattle Grove College',
      startMonth: '2023-02',
      endMonth: '2024-11',
      current: false,
      grade: 'ATAR 94.1',
    },
  ],
  projects: [
    {
      name: 'Bring Your Cup',
      role: 'Campaign lead',
      tech: 'Canva, surveys',
      description: 'A four-week campus campaign that saved 6,000 disposable cups.',
    },
    {
      name: 'First Year Out',
      role: 'Co-host',
      tech: 'Audacity',
      description: 'A twelve-part podcast in which graduates talk about their first jobs.',
    },
  ],
  skills: [
    { name: 'Copywriting', level: 4 },
    { name: 'Short video', level: 4 },
    { name: 'Market research', level: 0 },
    { name: 'Excel', level: 0 },
    { name: 'Public speaking', level: 0 },
  ],
  achievements: [{ year: '2026', text: 'Finalist, Southern Student Brand Challenge' }],
  languages: [
    { name: 'English', proficiency: 'native' },
    { name: 'Italian', proficiency: 'fluent' },
  ],
  hobbies: [{ text: 'Futsal' }, { text: 'Photography' }, { text: 'Baking' }],
};
