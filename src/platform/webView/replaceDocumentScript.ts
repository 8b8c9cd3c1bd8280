/**
 * Source of a function that replaces the content of `document` with `html` and resolves once its fonts have loaded.
 * Unlike a navigation, it paints no blank frame and keeps the scroll position and zoom. Unchanged head elements stay,
 * so their fonts are not decoded again. It is a string because Hermes does not keep function source.
 */
export const REPLACE_DOCUMENT_SCRIPT = `(function (document, html) {
  const nextDocument = new DOMParser().parseFromString(html, 'text/html');

  const root = document.documentElement;
  root.getAttributeNames().forEach((name) => root.removeAttribute(name));
  for (const { name, value } of nextDocument.documentElement.attributes) root.setAttribute(name, value);

  const currentElements = [...document.head.children];
  const nextElements = [...nextDocument.head.children];
  nextElements.forEach((nextElement, index) => {
    const currentElement = currentElements[index];
    if (!currentElement) document.head.append(nextElement);
    else if (!currentElement.isEqualNode(nextElement)) currentElement.replaceWith(nextElement);
  });
  currentElements.slice(nextElements.length).forEach((element) => element.remove());

  document.body.replaceWith(nextDocument.body);
  // Forcing a layout starts the font loads that fonts.ready awaits.
  document.body.getBoundingClientRect();
  return document.fonts.ready;
})`;
