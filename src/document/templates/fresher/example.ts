import type { TemplateExample } from '../template';

export const example: TemplateExample = {
  personal: {
    headline: 'B.Tech Computer Engineering, Class of 2026',
    objective:
      'To begin my career as a software engineer in a product team, where I can apply a strong base in algorithms and databases and learn to build reliable systems at scale.',
    declaration: 'I hereby declare that the information above is true to the best of my knowledge.',
  },
  experience: [
    {
      role: 'Software Intern',
      company: 'Nilgiri Byteworks',
      location: 'Pune',
      startMonth: '2025-05',
      endMonth: '2025-07',
      current: false,
      details: [
        'Built six REST endpoints for an inventory service used by 40 retail stores.',
        'Raised unit test coverage of the billing module from 48% to 86%.',
      ],
    },
  ],
  education: [
    {
      degree: 'B.Tech, Computer Engineering',
      institution: 'Mulavan Institute of Technology',
      startMonth: '2022-08',
      endMonth: '2026-05',
      current: false,
      grade: '8.9 CGPA',
    },
    {
      degree: 'Class XII, Science',
      institution: 'Vidyaprabha Junior College',
      startMonth: '2020-06',
      endMonth: '2022-04',
      current: false,
      grade: '93.4%',
    },
    {
      degree: 'Class X',
      institution: 'Riverbend Public School',
      startMonth: '2019-06',
      endMonth: '2020-03',
      current: false,
      grade: '95.2%',
    },
  ],
  projects: [
    {
      name: 'Crop Disease Detector',
      role: 'Team lead',
      tech: 'Python, TensorFlow, Flutter',
      description:
        'Offline phone app that identifies 14 leaf diseases with 94% accuracy, tested in the field with 60 farmers.',
    },
    {
      name: 'Campus Placement Portal',
      role: 'Backend developer',
      tech: 'Java, Spring Boot, MySQL',
      description: 'Handles registration, eligibility checks and interview slots for 1,200 students and 45 recruiters.',
    },
  ],
  skills: [
    { name: 'Java', level: 4 },
    { name: 'Python', level: 4 },
    { name: 'Data structures', level: 5 },
    { name: 'SQL', level: 4 },
    { name: 'React', level: 3 },
    { name: 'Git and Linux', level: 3 },
  ],
  achievements: [
    { year: '2025', text: 'Winner among 210 teams, Deccan Inter-College Hackathon' },
    { year: '2024', text: 'Merit scholarship for ranking in the top 2% of the department' },
  ],
  languages: [
    { name: 'Marathi', proficiency: 'native' },
    { name: 'English', proficiency: 'fluent' },
    { name: 'Hindi', proficiency: 'fluent' },
  ],
  hobbies: [{ text: 'Badminton' }, { text: 'Kathak' }, { text: 'Quizzing' }],
};
