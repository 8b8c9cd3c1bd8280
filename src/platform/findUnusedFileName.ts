/** Returns `fileName`, or the first of `name_2.ext`, `name_3.ext`, ... that is not in `existingNames`. */
export function findUnusedFileName(fileName: string, existingNames: readonly string[]): string {
  const usedNames = new Set(existingNames.map(normalizeName));
  let candidate = fileName;
  for (let suffix = 2; usedNames.has(normalizeName(candidate)); suffix += 1) {
    candidate = fileName.replace(/(\.[^.]*)?$/, `_${suffix}$1`);
  }
  return candidate;
}

// Shared storage ignores letter case, and iOS lists names in decomposed form.
function normalizeName(name: string): string {
  return name.normalize().toLowerCase();
}
