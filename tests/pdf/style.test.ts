import { range } from 'es-toolkit';
import { DEFAULT_RESUME_STYLE } from '../../src/domain/resume/createResume';
import type { ResumeStyle } from '../../src/domain/resume/resumeSchema';
import { buildExperience, buildResume } from '../support/builders';
import { setUpPipeline } from './support/setUpPipeline';

const { layoutResume, printDocument } = setUpPipeline();

// At the default style, one page holds about 47 of these bullets.
function layoutBullets(bulletCount: number, style: Partial<ResumeStyle> = {}) {
  const experience = [buildExperience({ details: range(bulletCount).map((index) => `Result ${index}`) })];
  return layoutResume(buildResume({ experience, style: { ...DEFAULT_RESUME_STYLE, ...style } }));
}

it.each<[number, Partial<ResumeStyle>, number]>([
  [46, {}, 1],
  [46, { textSize: 'large' }, 2],
  [46, { spacing: 'airy' }, 2],
  [49, {}, 2],
  [49, { textSize: 'small' }, 1],
  [49, { spacing: 'tight' }, 1],
])('gives %i bullets with style %j a page count of %i', async (bulletCount, style, pageCount) => {
  expect((await layoutBullets(bulletCount, style)).pageCount).toBe(pageCount);
});

it.each([
  [46, false],
  [50, true],
  [70, false],
])('reports for %i bullets that only a few lines spill: %s', async (bulletCount, hasShortSecondPage) => {
  expect((await layoutBullets(bulletCount)).hasShortSecondPage).toBe(hasShortSecondPage);
});

describe('Fit to one page', () => {
  const fitBullets = (bulletCount: number) => layoutBullets(bulletCount, { fitToOnePage: true });

  it('leaves a resume that already fits unchanged', async () => {
    expect((await fitBullets(10)).scale).toEqual({ text: 1, spacing: 1 });
  });

  it('tightens spacing before it shrinks text', async () => {
    const { fit, scale } = await fitBullets(49);

    expect(fit).toEqual({ status: 'fitted', textScale: 1 });
    expect(scale.spacing).toBeLessThan(1);
  });

  it('prints one page with smaller text when spacing is not enough', async () => {
    const document = await fitBullets(56);

    expect(document.fit).toEqual({ status: 'fitted', textScale: document.scale.text });
    expect(document.scale.text).toBeLessThan(1);
    expect((await printDocument(document)).pages).toHaveLength(1);
  });

  it('keeps the normal layout when 8.5 pt text would still overflow', async () => {
    const { fit, scale, pageCount } = await fitBullets(65);

    expect({ fit, scale, pageCount }).toEqual({
      fit: { status: 'tooLong' },
      scale: { text: 1, spacing: 1 },
      pageCount: 2,
    });
  });
});
