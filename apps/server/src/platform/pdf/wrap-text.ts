const ELLIPSIS = "…";
const WORD_END = /(?<=[ -])/u;

type FitsLine = (line: string) => boolean;

/**
 * Wraps `text` into at most `maxLineCount` lines, ending in an ellipsis if text is left over.
 * React PDF's own truncation appends the ellipsis to a full line and shrinks the spaces to fit it.
 */
export function wrapText(text: string, maxLineCount: number, fitsLine: FitsLine): string[] {
  if (fitsLine(text)) return [text];
  if (maxLineCount === 1) {
    const prefix = findLongestPrefix(text, (line) => fitsLine(line + ELLIPSIS));
    return [prefix + ELLIPSIS];
  }
  const firstLine = findLongestPrefix(text, fitsLine);
  const remainingText = text.slice(firstLine.length).trimStart();
  return [firstLine, ...wrapText(remainingText, maxLineCount - 1, fitsLine)];
}

/** Ends after a whole word, unless the first word alone is wider than a line. */
function findLongestPrefix(text: string, fitsLine: FitsLine): string {
  return joinWhileFitting(text.split(WORD_END), fitsLine) || joinWhileFitting([...text], fitsLine);
}

function joinWhileFitting(parts: readonly string[], fitsLine: FitsLine): string {
  let line = "";
  for (const part of parts) {
    if (!fitsLine((line + part).trimEnd())) break;
    line += part;
  }
  return line.trimEnd();
}
