const STEMS = ['office', 'led', 'workflow', 'a', 'Certified', 'of', 'café', 'Quality', 'team', 'delivery', 'to'];
const UNIQUE_WORD_PATTERN = /\d+z$/;

/** Creates text in which no word occurs twice, so that a lost, split or repeated word can be detected. */
export function createWordSource() {
  const words: string[] = [];

  function createWord(): string {
    const word = `${STEMS[words.length % STEMS.length]}${words.length}z`;
    words.push(word);
    return word;
  }

  function createText(minLength: number): string {
    let text = createWord();
    while (text.length < minLength) text += ` ${createWord()}`;
    return text;
  }

  return { createText, listCreatedWords: () => [...words].sort() };
}

/** Returns the words of `text` that came from a word source, sorted. */
export function findUniqueWords(text: string): string[] {
  return text
    .split(/[\s,•]+/)
    .filter((word) => UNIQUE_WORD_PATTERN.test(word))
    .sort();
}
