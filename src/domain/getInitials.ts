/** Returns the first letters of the first and last word of `fullName`, ignoring credentials after a comma. */
export function getInitials(fullName: string): string {
  const words = fullName.replace(/,.*/, '').split(/\s+/);
  const [firstLetter = '', ...otherLetters] = words.flatMap((word) => word.match(/\p{L}/u) ?? []);
  return (firstLetter + (otherLetters.at(-1) ?? '')).toUpperCase();
}
