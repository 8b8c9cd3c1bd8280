import { SAMPLE_RESUMES } from '../../dev/samples/sampleResumes';
import { setUpPipeline } from '../pdf/support/setUpPipeline';
import { startWebKit } from './startWebKit';

const { printResume } = setUpPipeline(startWebKit);

it.each(SAMPLE_RESUMES)('prints the $templateId sample on one A4 page', async (resume) => {
  expect((await printResume(resume)).pages).toHaveLength(1);
});
