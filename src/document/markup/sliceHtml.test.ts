import * as fc from 'fast-check';
import { html } from './html';
import { getTextContent, sliceHtml } from './sliceHtml';

const paragraph = html`<p dir="rtl">one <b>two three</b></p>`;

it('closes the elements that the end cuts', () => {
  expect(sliceHtml(paragraph, 0, 7).markup).toBe('<p dir="rtl">one <b>two</b></p>');
});

it('reopens the elements that the start cuts, with their attributes', () => {
  expect(sliceHtml(paragraph, 8, Infinity).markup).toBe('<p dir="rtl"><b>three</b></p>');
});

it('does not reopen a self-closing element', () => {
  expect(sliceHtml(html`<p><img alt="" />one two</p>`, 4, Infinity).markup).toBe('<p>two</p>');
});

it('cuts any text at the offset that the DOM would count', () => {
  const property = fc.property(fc.string(), fc.string(), fc.nat(25), (first, second, offset) => {
    const content = html`<p>${first}<b>${second}</b></p>`;

    const slices = [sliceHtml(content, 0, offset), sliceHtml(content, offset, Infinity)];

    expect(slices.map(getTextContent)).toEqual([(first + second).slice(0, offset), (first + second).slice(offset)]);
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});
