import type { LabeledValue, SectionOfKind, Signature } from '../content/resumeContent';
import { html, type Html } from './html';
import { renderField, renderParagraph } from './renderText';

export function renderFact({ label, value }: LabeledValue): Html {
  return html`<div class="fact"><span class="fact-label">${label}</span> ${renderField('fact-value', value)}</div>`;
}

function renderSignature({ imageUri, name }: Signature): Html {
  return html`<div class="signature">
    <img class="signature-image" src="${imageUri}" alt="" />
    <div class="signature-line">${renderField('signature-name', name)}</div>
  </div>`;
}

export function renderDeclaration({ text, facts, signature }: SectionOfKind<'declaration'>): Html {
  return html`<div class="declaration-row">
    <div class="declaration-statement">
      ${renderParagraph(text, { isSplittable: false })}
      ${facts.length > 0 && html`<div class="facts">${facts.map(renderFact)}</div>`}
    </div>
    ${signature && renderSignature(signature)}
  </div>`;
}
