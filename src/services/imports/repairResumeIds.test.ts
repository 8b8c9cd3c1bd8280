import { buildCustomSection, buildResume, buildSkill } from '../../../tests/support/builders';
import { repairResumeIds } from './repairResumeIds';

it('leaves a resume with valid IDs unchanged', () => {
  const section = buildCustomSection();
  const resume = buildResume({
    skills: [buildSkill()],
    customSections: [section],
    hiddenSections: ['photo', section.id],
    headingBySectionId: { skills: 'Tools', [section.id]: 'Courses' },
  });

  expect(repairResumeIds(resume)).toEqual(resume);
});

describe('a custom section whose invalid ID is replaced', () => {
  const invalidId = 'custom-side projects';
  const customSections = [buildCustomSection({ id: invalidId })];

  it('stays hidden', () => {
    const resume = repairResumeIds(buildResume({ customSections, hiddenSections: [invalidId] }));

    expect(resume.hiddenSections).toEqual(['custom-0']);
  });

  it('keeps its heading', () => {
    const resume = repairResumeIds(buildResume({ customSections, headingBySectionId: { [invalidId]: 'Courses' } }));

    expect(resume.headingBySectionId).toEqual({ 'custom-0': 'Courses' });
  });

  it('keeps its index in sectionOrder', () => {
    const resume = repairResumeIds(buildResume({ customSections, sectionOrder: [invalidId, 'objective'] }));

    expect(resume.sectionOrder[0]).toBe('custom-0');
  });
});
