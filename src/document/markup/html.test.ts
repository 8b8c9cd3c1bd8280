import { html, removeAttribute } from './html';

it('escapes text', () => {
  expect(html`<b>${'<i>R&D</i>'}</b>`.markup).toBe('<b>&lt;i&gt;R&amp;D&lt;/i&gt;</b>');
});

it('escapes quotes in an attribute', () => {
  expect(html`<b title="${'" x="'}"></b>`.markup).toBe('<b title="&quot; x=&quot;"></b>');
});

it('nests markup and arrays without escaping them again', () => {
  expect(html`<b>${[html`<i>${'&'}</i>`, 0]}</b>`.markup).toBe('<b><i>&amp;</i>0</b>');
});

it('prints nothing for false, null and undefined', () => {
  expect(html`${false}${null}${undefined}`.markup).toBe('');
});

it('removes an attribute but not text that looks like one', () => {
  expect(removeAttribute(html`<a href="x">${' href="y"'}</a>`, 'href').markup).toBe('<a> href=&quot;y&quot;</a>');
});
