import { germanManagerResume, graduateResume, nurseResume, rightToLeftResume } from './support/careerResumes';
import { setUpPipeline, TEMPLATE_IDS } from './support/setUpPipeline';

const { printResume } = setUpPipeline();

const CAREERS = [
  {
    career: 'a graduate',
    resume: graduateResume,
    phrases: ['SUMMARY', 'dev.to/ira', 'Expected May 2098', 'github.com/ira/fees', 'Programming', 'Tools'],
  },
  {
    career: 'a nurse',
    resume: nurseResume,
    phrases: [
      '2019 – 2024',
      'A 32-bed cardiac unit.',
      'CERTIFICATIONS',
      'VOLUNTEERING',
      '2021 – Present',
      'REFERENCES',
    ],
  },
  {
    career: 'a German manager',
    resume: germanManagerResume,
    phrases: ['BERUFSERFAHRUNG', 'März 2018 – heute', 'Verhandlungsführung', 'Muttersprache', 'Ort München'],
  },
  {
    career: 'an engineer who writes Arabic',
    resume: rightToLeftResume,
    phrases: ['+971 50 123 4567', '+971 50 765 4321', 'https://example.com/cv/'],
  },
];

describe.each(TEMPLATE_IDS)('%s', (templateId) => {
  it.each(CAREERS)('prints the resume of $career', async ({ resume, phrases }) => {
    const { text } = await printResume({ ...resume, templateId });

    expect(phrases.filter((phrase) => !text.includes(phrase))).toEqual([]);
  });
});
