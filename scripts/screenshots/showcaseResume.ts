import { createSampleResume } from '../../dev/samples/sampleResumes';
import { getTemplate } from '../../src/document/templates/registry';
import type { TemplateExample } from '../../src/document/templates/template';
import type { Resume } from '../../src/domain/resume/resumeSchema';

const template = getTemplate('modern');

// Review flags a template's example text, so this resume replaces it.
const example: TemplateExample = {
  ...template.example,
  personal: {
    ...template.example.personal,
    objective:
      'Product manager with nine years in payments and marketplaces, turning customer research into products that small businesses use every day.',
  },
  experience: [
    {
      role: 'Senior Product Manager',
      company: 'Larkspur Payments',
      location: 'Toronto',
      startMonth: '2022-03',
      endMonth: null,
      current: true,
      details: [
        'Launched instant payouts to 150,000 merchants, adding $18M a year.',
        'Raised checkout conversion from 71% to 79% through 30 experiments.',
        'Lead three squads in onboarding, risk and billing.',
      ],
    },
    {
      role: 'Product Manager',
      company: 'Fernhill Marketplace',
      location: 'Montréal',
      startMonth: '2017-07',
      endMonth: '2022-02',
      current: false,
      details: [
        'Cut seller onboarding from six days to 45 minutes with no rise in fraud.',
        'Grew the mobile app from launch to 1.1 million monthly buyers.',
      ],
    },
  ],
  education: [
    {
      degree: 'Master of Management',
      institution: 'Lakeshore Business School',
      startMonth: '2015-09',
      endMonth: '2017-06',
      current: false,
      grade: 'GPA 3.9',
    },
  ],
  projects: [
    {
      name: 'Tap to Invoice',
      role: 'Product lead',
      tech: 'NFC, Kotlin',
      description: 'Lets tradespeople bill and collect on site. Late payments fell by 35%.',
    },
  ],
  skills: [...template.example.skills, { name: 'Roadmapping', level: 3 }, { name: 'Figma', level: 3 }],
  achievements: [{ year: '2025', text: 'Product of the Year at the Northern Fintech Forum' }],
};

/** A complete resume that passes every Review check. */
export const SHOWCASE_RESUME: Resume = {
  ...createSampleResume({ ...template, example }),
  id: 'showcase',
  title: 'Fintech CV',
};
