import type { TemplateExample } from '../template';

export const example: TemplateExample = {
  personal: {
    headline: 'Lead Product Designer',
    objective:
      'Designer with twelve years in health and travel products. I lead small teams from first interview to shipped interface, and care most about services that work for people on their worst day.',
    declaration: 'The information above is true and complete.',
  },
  experience: [
    {
      role: 'Lead Product Designer',
      company: 'Halden Care',
      location: 'Berlin',
      startMonth: '2022-02',
      endMonth: null,
      current: true,
      details: [
        'Redesigned appointment booking for 2.6 million patients, reducing missed visits by 22% and calls to clinics by a third.',
        'Built a design system shared by nine product teams.',
        'Grew the design team from three to ten and set up monthly research.',
      ],
    },
    {
      role: 'Senior UX Designer',
      company: 'Wayfern Travel',
      location: 'Amsterdam',
      startMonth: '2018-05',
      endMonth: '2022-01',
      current: false,
      details: [
        'Simplified rail checkout from seven steps to three; sales rose 17%.',
        'Ran 120 usability sessions in five countries and four languages.',
      ],
    },
    {
      role: 'Interaction Designer',
      company: 'Estudio Almendro',
      location: 'Valencia',
      startMonth: '2014-09',
      endMonth: '2018-04',
      current: false,
      details: ['Delivered apps and ticket kiosks for 20 museums and transit operators.'],
    },
  ],
  education: [
    {
      degree: 'MA Interaction Design',
      institution: 'Turia School of Design',
      startMonth: '2012-09',
      endMonth: '2014-06',
      current: false,
      grade: 'Distinction',
    },
    {
      degree: 'BA Graphic Design',
      institution: 'Universidad de Montclar',
      startMonth: '2009-09',
      endMonth: '2012-06',
      current: false,
      grade: '8.8 / 10',
    },
  ],
  projects: [
    {
      name: 'Plain Forms',
      role: 'Creator',
      tech: 'Figma, HTML, CSS',
      description: 'An open library of accessible form patterns, used by 30 city councils.',
    },
  ],
  skills: [
    { name: 'Interaction design', level: 5 },
    { name: 'Design systems', level: 5 },
    { name: 'User research', level: 4 },
    { name: 'Accessibility', level: 4 },
    { name: 'Prototyping', level: 4 },
    { name: 'HTML and CSS', level: 3 },
  ],
  achievements: [
    { year: '2025', text: 'Gold, Continental Service Design Awards' },
    { year: '2023', text: 'Speaker, Inclusive Interfaces Conference' },
  ],
  languages: [
    { name: 'Spanish', proficiency: 'native' },
    { name: 'English', proficiency: 'fluent' },
    { name: 'German', proficiency: 'conversational' },
  ],
  hobbies: [{ text: 'Letterpress printing' }, { text: 'Bouldering' }, { text: 'Urban sketching' }],
};
