import {
  buildAchievement,
  buildCustomEntry,
  buildCustomSection,
  buildEducation,
  buildExperience,
  buildHobby,
  buildLanguage,
  buildProject,
  buildResume,
  buildSkill,
} from '../../support/builders';

export const graduateResume = buildResume({
  headingBySectionId: { objective: 'Summary' },
  personal: {
    fullName: 'Ira Castellanos',
    headline: 'Computer Science student',
    email: 'ira@example.com',
    phone: '+1 (303) 555-0142',
    city: 'Denver',
    website: 'https://ira.example.com',
    links: [
      'linkedin.com/in/ira-castellanos',
      'github.com/ira',
      'dribbble.com/ira',
      'kaggle.com/ira',
      'dev.to/ira',
    ].map((link) => `https://${link}`),
    objective: 'Third-year student who builds developer tools and is looking for a summer internship.',
  },
  education: [buildEducation({ startMonth: null, endMonth: '2098-05', grade: 'GPA 3.8' })],
  projects: [
    buildProject({
      role: 'Author',
      tech: 'Rust',
      link: 'https://github.com/ira/fees',
      description: 'Compares card fees.',
    }),
  ],
  skills: [
    ...['Rust', 'TypeScript', 'Python', 'SQL'].map((name) => buildSkill({ name, group: 'Programming', level: 4 })),
    ...['Git', 'Docker'].map((name) => buildSkill({ name, group: 'Tools' })),
    buildSkill({ name: 'Fortran', isHidden: true }),
  ],
});

export const nurseResume = buildResume({
  personal: { fullName: 'Noor Whitfield', headline: 'Registered Nurse', email: 'noor@example.com' },
  experience: [
    buildExperience({
      role: 'Charge Nurse',
      company: 'St Brennan Hospital',
      startMonth: '2019',
      endMonth: '2024',
      summary: 'A 32-bed cardiac unit.',
      details: ['Led a night team of nine.', 'Cut falls by a third.'],
    }),
  ],
  customSections: [
    buildCustomSection({
      entries: [
        buildCustomEntry({ subtitle: 'Heart Council', endMonth: '2025-03', link: 'https://example.com/bls' }),
        buildCustomEntry({ title: 'Registered Nurse licence' }),
      ],
    }),
    buildCustomSection({
      preset: 'volunteering',
      entries: [
        buildCustomEntry({
          title: 'First aider',
          subtitle: 'City Marathon',
          startMonth: '2021',
          current: true,
          description: 'Staffs the finish-line tent.',
        }),
      ],
    }),
    buildCustomSection({
      preset: 'references',
      entries: [
        buildCustomEntry({
          title: 'Dr Ada Lindqvist',
          subtitle: 'Head of Cardiology',
          description: 'ada@example.com\n+1 303 555 0199',
        }),
      ],
    }),
  ],
});

export const germanManagerResume = buildResume({
  documentLanguage: 'de',
  personal: {
    fullName: 'Jürgen Weißmüller',
    headline: 'Leiter Vertrieb',
    email: 'juergen@example.com',
    phone: '089 99998123',
    city: 'München',
    dateOfBirth: '1981-03-01',
    nationality: 'deutsch',
    declarationPlace: 'München',
    declarationDate: '2027-01-08',
    photoUri: 'images/sample-amir-castellan-portrait.jpg',
    signatureUri: 'images/sample-amir-castellan-signature.png',
  },
  experience: [
    buildExperience({
      role: 'Vertriebsleiter',
      company: 'Südwerk GmbH',
      startMonth: '2018-03',
      endMonth: null,
      current: true,
      details: ['Umsatz in vier Jahren verdoppelt.'],
    }),
  ],
  education: [buildEducation({ degree: 'Diplom-Kaufmann', institution: 'Universität Isartal', grade: '1,7' })],
  skills: [buildSkill({ name: 'Verhandlungsführung', level: 5 }), buildSkill({ name: 'Preisgestaltung', level: 2 })],
  achievements: [buildAchievement({ text: 'Vertriebspreis Süd' })],
  languages: [buildLanguage({ name: 'Deutsch', proficiency: 'native' }), buildLanguage({ name: 'Englisch' })],
  hobbies: [buildHobby({ text: 'Bergsteigen' })],
});

export const rightToLeftResume = buildResume({
  personal: {
    fullName: 'ليلى حداد',
    headline: 'مهندسة React',
    email: 'layla@example.com',
    phone: '+971 50 123 4567',
    city: 'دبي',
    website: 'https://example.com/layla',
    objective: 'مهندسة برمجيات بخبرة ثماني سنوات. للتواصل +971 50 765 4321 أو عبر https://example.com/cv/ في أي وقت.',
  },
  experience: [
    buildExperience({
      role: 'مهندسة أولى',
      company: 'شركة النخيل',
      location: 'دبي',
      details: ['بناء تطبيق React لمليون مستخدم.'],
    }),
    buildExperience({ role: 'מפתחת תוכנה', company: 'אלון', details: ['פיתוח מערכת תשלומים.', 'Shipped weekly.'] }),
  ],
  education: [buildEducation({ degree: 'بكالوريوس علوم الحاسوب', institution: 'جامعة الساحل' })],
  skills: [buildSkill({ name: 'تحليل البيانات', level: 4 }), buildSkill({ name: 'C++', level: 3 })],
  achievements: [buildAchievement({ text: 'جائزة أفضل منتج.', year: '2024' })],
  languages: [buildLanguage({ name: 'العربية', proficiency: 'native' }), buildLanguage({ name: 'Ελληνικά' })],
});
