import { buildSettings, creationContext } from '../../tests/support/builders';
import { EMPTY_PERSONAL } from '../domain/resume/createResume';
import { resumeSchema } from '../domain/resume/resumeSchema';
import { MOVABLE_SECTION_KEYS } from '../domain/resume/sectionIds';
import { createExampleResume } from './createExampleResume';
import { TEMPLATES } from './templates/registry';

describe.each(TEMPLATES)('the $id example', (template) => {
  const resume = createExampleResume('Example', template, buildSettings(), creationContext);

  it('is a valid stored resume', () => {
    expect(resumeSchema.parse(resume)).toEqual(resume);
  });

  it('has no identity, photo or signature', () => {
    expect({ ...resume.personal, headline: '', objective: '', declaration: '' }).toEqual(EMPTY_PERSONAL);
  });

  it('orders every movable section once', () => {
    expect([...resume.sectionOrder].sort()).toEqual([...MOVABLE_SECTION_KEYS].sort());
  });
});
