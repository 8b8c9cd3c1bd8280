import { range } from 'es-toolkit';
import { SAMPLE_LETTER } from '../../dev/samples/sampleLetter';
import { layoutCoverLetter } from '../../src/services/pdf/layoutCoverLetter';
import { buildResume, buildSettings } from '../support/builders';
import { findTextOutsideMargins } from './support/findTextOutsideMargins';
import { setUpPipeline, TEMPLATE_IDS } from './support/setUpPipeline';
import { createWordSource, findUniqueWords } from './support/uniqueWords';

const { services, printDocument } = setUpPipeline();

function layoutLetter(body: string, templateId = 'classic') {
  const resume = buildResume({ templateId, personal: { email: 'maya@example.com', objective: 'Resume only' } });
  return layoutCoverLetter(services, resume, { ...SAMPLE_LETTER, subject: 'Product role', body }, buildSettings());
}

it('prints the header, recipient, date, subject, body and name in order', async () => {
  const { text } = await printDocument(await layoutLetter('Hello.\n\nKind regards,\nMaya Okonedo'));

  expect(text).toMatch(
    /^Maya Okonedo maya@example.com Ms Helen Thornbury Meridale Bank \d+ \w+ \d{4} Product role Hello. Kind regards, Maya Okonedo$/,
  );
});

it('has its own title', async () => {
  expect((await printDocument(await layoutLetter('Hello.'))).info.Title).toBe('Maya Okonedo – Cover letter');
});

it.each(TEMPLATE_IDS)('continues a 10,000-character letter on later pages in %s', async (templateId) => {
  const { createText, listCreatedWords } = createWordSource();
  const document = await layoutLetter(
    range(10)
      .map(() => createText(990))
      .join('\n\n'),
    templateId,
  );

  const pdf = await printDocument(document);

  expect(pdf.pages).toHaveLength(document.pageCount);
  expect(findUniqueWords(pdf.text)).toEqual(listCreatedWords());
  expect(findTextOutsideMargins(pdf, document)).toEqual([]);
});
