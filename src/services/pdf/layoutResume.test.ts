import { range } from 'es-toolkit';
import { createFakeServices } from '../../../dev/services.fake';
import { buildExperience, buildResume, buildSettings } from '../../../tests/support/builders';
import { layoutResume } from './layoutResume';

it('measures a resume that is far too long for one page only twice', async () => {
  const services = createFakeServices();
  const measureBlocks = jest.spyOn(services.layoutEngine, 'measureBlocks');
  const resume = buildResume({
    experience: range(100).map(() => buildExperience()),
    style: { textSize: 'medium', spacing: 'normal', fitToOnePage: true },
  });

  await layoutResume(services, resume, buildSettings());

  expect(measureBlocks).toHaveBeenCalledTimes(2);
});
