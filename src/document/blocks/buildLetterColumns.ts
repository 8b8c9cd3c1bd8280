import { compact } from 'es-toolkit';
import { getTextDirection } from '../content/getTextDirection';
import type { LetterContent } from '../content/resolveLetterContent';
import type { ResumeContent } from '../content/resumeContent';
import { html } from '../markup/html';
import { renderRow } from '../markup/renderRow';
import { renderField, renderParagraph } from '../markup/renderText';
import type { Template } from '../templates/template';
import type { Block, Columns } from './block';
import { buildHeaderColumns } from './buildResumeColumns';

function buildRecipientBlock({ addressee, company, date }: LetterContent): Block {
  const recipient = html`${renderField('letter-addressee', addressee)}${renderField('letter-company', company)}`;
  const content = renderRow({ fields: [recipient], aside: date, directionText: addressee || company });
  return { className: 'letter letter-recipient', gap: 'section', content };
}

function buildSubjectBlock(subject: string): Block {
  const content = html`<h2 class="subject" dir="${getTextDirection(subject)}">
    ${renderField('subject-text', subject)}
  </h2>`;
  return { className: 'letter letter-subject', gap: 'section', content, keepWithNext: true };
}

function buildParagraphBlock(text: string, keepWithNext: boolean): Block {
  return { className: 'letter letter-paragraph', gap: 'entry', content: html`${renderParagraph(text)}`, keepWithNext };
}

function buildClosingBlock({ signatureUri, signerName, postscript, paragraphs }: LetterContent): Block {
  const content = html`<div dir="${getTextDirection(paragraphs.at(-1) ?? signerName)}">
    ${signatureUri && html`<img class="letter-signature" src="${signatureUri}" alt="" />`}
    <p>${renderField('letter-signer', signerName)}</p>
    ${renderParagraph(postscript)}
  </div>`;
  return { className: 'letter letter-closing', gap: 'line', content };
}

/** Builds `letter` beneath the header of `resume`. The last paragraph stays on the signature's page. */
export function buildLetterColumns(letter: LetterContent, resume: ResumeContent, template: Template): Columns {
  const header = buildHeaderColumns(resume, template);
  const { subject, paragraphs } = letter;
  const main = compact([
    ...header.main,
    buildRecipientBlock(letter),
    subject ? buildSubjectBlock(subject) : null,
    ...paragraphs.map((text, index) => buildParagraphBlock(text, index === paragraphs.length - 1)),
    buildClosingBlock(letter),
  ]);
  return { main, sidebar: header.sidebar };
}
