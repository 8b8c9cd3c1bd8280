/** Joins the non-empty `parts` with `separator`. */
export function joinText(parts: (string | null | undefined)[], separator: string): string {
  return parts.filter(Boolean).join(separator);
}
