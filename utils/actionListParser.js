const LINE_BREAK = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/;
// A spreadsheet quotes a cell that holds a line break.
const QUOTED_CELL = /^"(?:[^"]|""){1,400}"(?=\t|$)/gm;
// Zero-width joiners are absent from this set because emoji and some scripts need them.
const INVISIBLE_CHARACTERS =
  /[\u0000-\u0008\u001A\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060\u2066-\u2069\uFEFF]/g;
// A Markdown rule, a code fence, a table separator, or a bullet with no title.
const LINE_WITHOUT_TITLE = /^(?:[-–—*_=+>#|:`~\s]*|```\w*)$/;
const LETTER = 'A-Za-zÀ-ÖØ-öø-ÿ¿¡';

// Adjacent repetitions are bounded, because a pasted line can have 100,000 characters.
// Markers that are never part of a title. They can be stacked, as in "> - [x] Passport".
const MARKERS = [
  // Chat prefix: "[10/01/2027, 08:12] Name: ".
  /^\[[\d/.,:\s-]{8,24}(?:[ap]\.?\s?m\.?)?[\d/.,\s]{0,14}\]\s[^:]{1,40}:\s/i,
  // Bullet and checkbox glyphs, including Word's private-use bullets.
  /^(?:[•◦▪▫‣⁃∙·●○■□◆◇►▶▸➢➤→❏❑☐☑☒✅✓✔⬜◻◽\uF0A7\uF0A8\uF0B7\uF0D8\uF0FC]|🔲|🔹|🔸)\uFE0F?/,
  /^\[\s?[xX✓✔]?\s?\](?!\()/,
  /^[-–—*+](?:\s|(?=\[))/,
  // A bullet without a space, unless it is a sign ("-5 °C") or emphasis ("*ripe* pears").
  new RegExp(`^(?:[-–—](?=[${LETTER}])|\\*(?=[${LETTER}][^*]*$))`),
  // A quotation, unless it is a comparison ("> 5 kg").
  /^>(?!=?\s*\d+(?:[.,]\d+)?(?:[^\d.)]|$))/,
  /^#{1,6}\s(?!\d+\s)/,
  // Word's second-level bullet, and a spreadsheet's checkbox column.
  /^(?:o|§|TRUE|FALSE|VERDADERO|FALSO)\t/,
];

// At most one number is removed from a line, so "1. 2 eggs" keeps its quantity.
const NUMBER_MARKERS = [
  /^\d{1,4}(?:\.-|\.\)|[.)])(?:\s|$)/,
  /^\d{1,3}(?:\.\d{1,3})+(?:\.\s|\t)/,
  new RegExp(`^\\d{1,4}(?:\\.-|[.)])(?![ºª])(?=[${LETTER}])`),
  /^\(?(?:\d{1,3}|[a-z]|[ivx]{1,5})\)\s/i,
  /^(?:[a-z]|[ivx]{1,5})\.\t/i,
  /^(?:(?:\d\uFE0F?\u20E3)+|🔟|[①-⑳])/,
];

// These look like titles ("A. Smith", "2 - 3 lemons"), so they count only in an unbroken sequence.
const ROMAN_NUMERALS = 'i ii iii iv v vi vii viii ix x xi xii xiii xiv xv xvi xvii xviii xix xx';
const SEQUENCE_MARKERS = [
  { pattern: /^(\d{1,4})(?:\s?[-–:]\s|\t)/, getOrdinal: Number },
  { pattern: /^([a-z])\.\s/i, getOrdinal: (letter) => parseInt(letter, 36) - 9 },
  {
    pattern: /^([ivx]{1,5})\.\s/i,
    getOrdinal: (numeral) => ROMAN_NUMERALS.split(' ').indexOf(numeral.toLowerCase()) + 1,
  },
];

// A spreadsheet's quoted cell, a one-cell Markdown table row, and bold text.
const WRAPPERS = [
  { pattern: /^"((?:[^"]|"")*)"$/, unwrap: (content) => content.replace(/""/g, '"') },
  { pattern: /^\|([^|]+)\|$/, unwrap: (content) => content },
  { pattern: /^\*\*([^*]+)\*\*$/, unwrap: (content) => content },
];

function removeWrapper(line) {
  const wrapper = WRAPPERS.find(({ pattern }) => pattern.test(line));
  return wrapper ? wrapper.unwrap(line.match(wrapper.pattern)[1]).trim() : line;
}

function removeFirstMatch(line, patterns) {
  const pattern = patterns.find((candidate) => candidate.test(line));
  return pattern ? line.replace(pattern, '').trimStart() : line;
}

function removeMarkers(line) {
  let previousLine;
  let currentLine = line;
  do {
    previousLine = currentLine;
    currentLine = removeFirstMatch(previousLine, MARKERS);
  } while (currentLine !== previousLine);
  return currentLine;
}

function findSequencePatterns(lines) {
  return SEQUENCE_MARKERS.filter(({ pattern, getOrdinal }) => {
    const matches = lines.map((line) => line.match(pattern)).filter(Boolean);
    return (
      matches.length > 1 && matches.every((match, index) => getOrdinal(match[1]) === index + 1)
    );
  }).map(({ pattern }) => pattern);
}

/** Returns one title for each line of a typed or pasted list. Titles are never shortened. */
export function parseActionTitles(text) {
  const lines = text
    .replace(INVISIBLE_CHARACTERS, '')
    .normalize('NFC')
    .replace(QUOTED_CELL, (cell) => cell.split(LINE_BREAK).join(' '))
    .split(LINE_BREAK)
    .map((line) => line.trim())
    .filter(Boolean)
    .map((line) => removeMarkers(removeWrapper(line)));
  const numberMarkers = [...NUMBER_MARKERS, ...findSequencePatterns(lines)];
  return lines
    .map((line) => removeWrapper(removeMarkers(removeFirstMatch(line, numberMarkers))))
    .map((title) => title.replace(/\s+/g, ' '))
    .filter((title) => !LINE_WITHOUT_TITLE.test(title));
}
