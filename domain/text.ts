/** Maximum lengths of free text, in code points. */
export const MAX_LENGTH = { label: 40, ownWords: 140, note: 280, draft: 2000, trigger: 24 } as const;

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

export function isTooLong(text: string, maxLength: number): boolean {
  return text.length > maxLength && countCodePoints(text) > maxLength;
}

/** Normalizes a one-line name: composed characters, single spaces, no zero-width spaces, no padding. */
export function normalizeName(text: string): string {
  return text
    .normalize("NFC")
    .replace(/[\u200B\u2060]/g, "")
    .replace(/\s+/g, " ")
    .trim();
}
