/** Folds case and spacing. Accents stay, as "Müller" and "Muller" can be different clients. */
export function createMatchKey(text: string): string {
  return text.trim().replace(/\s+/g, " ").toLowerCase();
}
