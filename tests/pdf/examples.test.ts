import { createExampleResume } from '../../src/document/createExampleResume';
import { TEMPLATES } from '../../src/document/templates/registry';
import { buildSettings, creationContext } from '../support/builders';
import { setUpPipeline } from './support/setUpPipeline';

const { layoutResume } = setUpPipeline();
const identity = { fullName: 'Ira Lindqvist', email: 'ira@example.com', phone: '303 555 0142', city: 'Denver' };

describe.each(['A4', 'Letter'] as const)('on %s paper', (paperSize) => {
  it.each(TEMPLATES)('fits the $id example on one page', async (template) => {
    const settings = buildSettings({ paperSize });
    const example = createExampleResume('Example', template, settings, creationContext);

    const document = await layoutResume({ ...example, personal: { ...example.personal, ...identity } }, settings);

    expect(document.pageCount).toBe(1);
  });
});
