const FIRST_LETTER = /^[^\p{L}\p{N}]*(?:ال(?=\p{L}{2}))?([\p{L}\p{N}])/u;
const ADJACENT_ARABIC_LETTERS = /([\u0621-\u064A])([\u0621-\u064A])/;

/**
 * Returns the initials of the first and last words of `name`. The Arabic definite article is
 * skipped, and a zero-width non-joiner stops Arabic initials from joining into a word.
 */
export function getInitials(name: string): string {
  const letters = name.split(/\s+/).flatMap((word) => FIRST_LETTER.exec(word)?.[1] ?? []);
  return letters
    .filter((_letter, index) => index === 0 || index === letters.length - 1)
    .join("")
    .toUpperCase()
    .replace(ADJACENT_ARABIC_LETTERS, "$1\u200C$2");
}
