/**
 * The script of the layout page. It is a string because Hermes cannot return a function's source.
 * It uses no timer or animation frame, because a covered web view may never run them.
 */
export const LAYOUT_PAGE_SCRIPT = String.raw`
const fontLoadByFileName = new Map();

function loadFont({ fileName, cssFamily, weight, style, base64 }) {
  if (!fontLoadByFileName.has(fileName)) {
    const face = new FontFace(cssFamily, 'url(data:font/woff2;base64,' + base64 + ')', { weight, style });
    document.fonts.add(face);
    fontLoadByFileName.set(fileName, face.load());
  }
  return fontLoadByFileName.get(fileName);
}

// Lists the visible characters of paragraph, each with its offset in the text of the whole block.
function listCharacters(block, paragraph) {
  const characters = [];
  const walker = document.createTreeWalker(block, NodeFilter.SHOW_TEXT);
  let nodeOffset = 0;
  while (walker.nextNode()) {
    const node = walker.currentNode;
    if (paragraph.contains(node)) {
      for (const match of node.data.matchAll(/[^\s\p{Cf}\p{M}]/gu)) {
        characters.push({ node, index: match.index, length: match[0].length, textOffset: nodeOffset + match.index });
      }
    }
    nodeOffset += node.length;
  }
  return characters;
}

function getCenterY({ node, index, length }) {
  const range = document.createRange();
  range.setStart(node, index);
  range.setEnd(node, index + length);
  // WebKit also returns an empty rectangle at the end of the previous line.
  const rectangle = Array.from(range.getClientRects()).pop() || range.getBoundingClientRect();
  return rectangle.top + rectangle.height / 2;
}

// Binary search for the first character from startIndex on that lies below minimumY.
function findIndexBelow(characters, startIndex, minimumY) {
  let low = startIndex;
  let high = characters.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (getCenterY(characters[middle]) > minimumY) high = middle;
    else low = middle + 1;
  }
  return low;
}

function measureLines(block, minSplitLineCount) {
  const paragraph = block.querySelector('.splittable');
  if (!paragraph) return [];
  const lineHeight = parseFloat(getComputedStyle(paragraph).lineHeight);
  if (paragraph.offsetHeight < minSplitLineCount * lineHeight - 1) return [];
  const characters = listCharacters(block, paragraph);
  const lines = [];
  let index = 0;
  while (index < characters.length) {
    const centerYPx = getCenterY(characters[index]);
    lines.push({ textOffset: characters[index].textOffset, centerYPx });
    index = findIndexBelow(characters, index + 1, centerYPx + lineHeight / 2);
  }
  return lines;
}

function measureBlock(block, minSplitLineCount) {
  const gapPx = parseFloat(getComputedStyle(block).paddingTop);
  return { gapPx, heightPx: block.getBoundingClientRect().height - gapPx, lines: measureLines(block, minSplitLineCount) };
}

async function measureBlocks({ fonts, language, stylesheet, pageHtml, minSplitLineCount }) {
  await Promise.all(fonts.map(loadFont));
  // Everything below is synchronous, so concurrent requests cannot see each other's content.
  const styleElement = document.querySelector('style');
  if (styleElement.textContent !== stylesheet) styleElement.textContent = stylesheet;
  document.documentElement.lang = language;
  document.body.innerHTML = pageHtml;
  const measureColumn = (selector) =>
    Array.from(document.querySelectorAll(selector), (block) => measureBlock(block, minSplitLineCount));
  const measurements = {
    main: measureColumn('.page-header > .block, .main > .block'),
    sidebar: measureColumn('.sidebar > .block'),
  };
  document.body.textContent = '';
  return measurements;
}
`;
