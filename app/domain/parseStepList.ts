const LINE_BREAK = /[\r\n\v\f\u0085\u2028\u2029]/;
const HAS_CONTENT = /[\p{L}\p{N}\p{Extended_Pictographic}]/u;
const HEADING = /^#+ |:\**$/;

const BULLET = /^(?:[-–—*+>•◦‣⁃·∙▪▫■□●○◆▶►➢➤→☐☑☒✓✔✅⬜\uf0a7\uf0b7]\ufe0f? ?)+/;
const CHECKBOX = /^(?:\[[ xX✓]?\]|\( ?\)) ?/;
/** "1.", "2)", "(3)", "4 -" and "Step 5:", but not "7:30", "7.30" or "5-minute". */
const NUMBER_LABEL =
  /^(?:step \d+\b ?[.:)–-]?|[(#]?\d{1,3}(?:[.:)]+(?!\d)| ?[–-] (?!\d))|\d\ufe0f?\u20e3) ?/i;
const LETTER_LABEL = /^\(?[a-z][.)] /i;

/** Separators that end a step in any line. */
const SEPARATOR = /[;；•→]|[-=]+>|\b(?:and )?(?:then|after that)\b/i;
/** A comma outside parentheses and outside a number such as 1,000. */
const COMMA = /(?!,\d{3}\b)[,，、،](?![^(]*\))/;
const SENTENCE_END = /(?<!\b(?:\d+|[a-z]|mrs?|ms|dr|st|mins?))\. /i;
/** The space before "2." or "2)" in a list that is numbered within one line. */
const INLINE_NUMBER_LABEL = / (?=\(?\d{1,3}[.)] )/;

const LEADING_CONNECTIVE =
  /^(?:(?:and|finally|lastly)\b|(?:first|next|last)(?=[,:]|$))/i;

function splitLines(text: string): string[] {
  const lines = text
    .split(LINE_BREAK)
    .map(line => line.replace(/[\s\p{Cc}\u200b]+/gu, ' ').trim())
    .filter(line => HAS_CONTENT.test(line));
  const stepLines = lines.filter(
    line => NUMBER_LABEL.test(line) || !HEADING.test(line),
  );
  return stepLines.length > 0 ? stepLines : lines;
}

/** A bare number is a label only when the lines count 1, 2, 3 and so on. */
function removeBareNumbers(lines: string[]): string[] {
  const isNumbered =
    lines.length > 1 &&
    lines.every((line, index) => line.startsWith(`${index + 1} `));
  return isNumbered ? lines.map(line => line.replace(/^\d+ /, '')) : lines;
}

function splitSingleLine(line: string): string[] {
  const items = NUMBER_LABEL.test(line)
    ? line.split(INLINE_NUMBER_LABEL)
    : [line];
  if (items.length > 1) {
    return items;
  }
  return line.split(COMMA).flatMap(part => part.split(SENTENCE_END));
}

function removeListMarker(item: string): string {
  return item
    .replace(/\*\*/g, '')
    .trim()
    .replace(BULLET, '')
    .replace(NUMBER_LABEL, '')
    .replace(LETTER_LABEL, '')
    .replace(CHECKBOX, '');
}

function trimStep(step: string): string {
  return step
    .trim()
    .replace(LEADING_CONNECTIVE, '')
    .replace(/^[ ,:]+|[ ,:]+$/g, '')
    .replace(/(?<![ap]\.m|\.)[.。]$/i, '');
}

/**
 * Splits a typed or pasted list into captions, without its headings, bullets,
 * numbers and checkboxes. Line breaks, semicolons, arrows and "then" always end
 * a step. Commas and periods do so only when the list is a single line.
 */
export function parseStepList(text: string): string[] {
  const lines = removeBareNumbers(splitLines(text));
  const items = lines.length === 1 ? splitSingleLine(lines[0]) : lines;
  // "First" opens a sequence in "first math, then swing", but not in "first aid".
  const isFirstThen = /\bthen\b/i.test(text);
  return items
    .map(removeListMarker)
    .map((item, index) =>
      isFirstThen && index === 0 ? item.replace(/^first /i, '') : item,
    )
    .flatMap(item => item.split(SEPARATOR))
    .map(trimStep)
    .filter(step => HAS_CONTENT.test(step));
}
