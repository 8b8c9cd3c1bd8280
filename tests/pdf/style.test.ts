import { range } from 'es-toolkit';
import { DEFAULT_RESUME_STYLE } from '../../src/domain/resume/createResume';
import type { ResumeStyle } from '../../src/domain/resume/resumeSchema';
import { buildExperience, buildResume } from '../support/builders';
import { setUpPipeline } from './support/setUpPipeline';

const { layoutResume, printDocument } = setUpPipeline();

// At the default style, one page holds 8 of these jobs.
function layoutJobs(jobCount: number, style: Partial<ResumeStyle> = {}) {
  const experience = range(jobCount).map(() => buildExperience({ details: ['First', 'Second', 'Third'] }));
  return layoutResume(buildResume({ experience, style: { ...DEFAULT_RESUME_STYLE, ...style } }));
}

it.each([{ textSize: 'small' }, { spacing: 'tight' }] as const)(
  'fits one more job on the page with %j',
  async (style) => {
    expect((await layoutJobs(9, style)).pageCount).toBe(1);
  },
);

it('needs a second page with large text and airy spacing', async () => {
  expect((await layoutJobs(8, { textSize: 'large', spacing: 'airy' })).pageCount).toBe(2);
});

it.each([
  [8, false],
  [9, true],
  [14, false],
])('reports for %i jobs that only a few lines spill: %s', async (jobCount, hasShortOverflow) => {
  expect((await layoutJobs(jobCount)).hasShortOverflow).toBe(hasShortOverflow);
});

describe('Fit to one page', () => {
  const fitJobs = (jobCount: number) => layoutJobs(jobCount, { fitToOnePage: true });

  it('leaves a resume that already fits unchanged', async () => {
    expect((await fitJobs(3)).scale).toEqual({ text: 1, spacing: 1 });
  });

  it('tightens spacing before it shrinks text', async () => {
    const details = range(47).map((index) => `Result ${index}`);
    const style = { ...DEFAULT_RESUME_STYLE, fitToOnePage: true };

    const { fit, scale } = await layoutResume(buildResume({ experience: [buildExperience({ details })], style }));

    expect(fit).toEqual({ status: 'fitted', textScale: 1 });
    expect(scale.spacing).toBeLessThan(1);
  });

  it('prints one page with smaller text when spacing is not enough', async () => {
    const document = await fitJobs(11);

    expect(document.fit).toEqual({ status: 'fitted', textScale: document.scale.text });
    expect(document.scale.text).toBeLessThan(1);
    expect((await printDocument(document)).pages).toHaveLength(1);
  });

  it('keeps the normal layout when 8.5 pt text would still overflow', async () => {
    const { fit, scale, pageCount } = await fitJobs(13);

    expect({ fit, scale, pageCount }).toEqual({
      fit: { status: 'tooLong' },
      scale: { text: 1, spacing: 1 },
      pageCount: 2,
    });
  });
});
