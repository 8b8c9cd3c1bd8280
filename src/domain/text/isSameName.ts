export function isSameName(name: string, otherName: string): boolean {
  return name.toLowerCase() === otherName.toLowerCase();
}
