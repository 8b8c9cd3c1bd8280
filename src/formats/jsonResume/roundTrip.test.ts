import * as fc from 'fast-check';
import { buildResume } from '../../../tests/support/builders';
import { importJson } from '../../../tests/support/importJson';
import { resumeArbitrary } from '../../../tests/support/resumeArbitrary';
import type { Resume } from '../../domain/resume/resumeSchema';
import { exportJsonResume } from './exportJsonResume';

/** Removes IDs and timestamps, and replaces each reference to a custom section with the section's content. */
function omitIdentity({ sectionOrder, headingBySectionId, customSections, ...fields }: Resume): unknown {
  const sections = sectionOrder.map((sectionId) => ({
    section: customSections.find(({ id }) => id === sectionId) ?? sectionId,
    heading: headingBySectionId[sectionId],
  }));
  const omittedKeys = ['id', 'createdAt', 'updatedAt'];
  return JSON.parse(
    JSON.stringify({ ...fields, sections }, (key, value) => (omittedKeys.includes(key) ? undefined : value)),
  );
}

it('round-trips a name-only resume unchanged and without notes', () => {
  const resume = buildResume();

  const result = importJson(exportJsonResume(resume));

  expect(omitIdentity(result.resume)).toEqual(omitIdentity(resume));
  expect(result.notes).toEqual([]);
});

it('round-trips any resume unchanged apart from IDs and timestamps', () => {
  const property = fc.property(resumeArbitrary, (resume) => {
    const result = importJson(exportJsonResume(resume));

    expect(omitIdentity(result.resume)).toEqual(omitIdentity(resume));
    expect(result.notes.filter(({ kind }) => kind !== 'review')).toEqual([]);
  });

  fc.assert(property, { seed: 7, numRuns: 200 });
});
