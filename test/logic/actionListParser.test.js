import { parseActionTitles } from '../../utils/actionListParser';

const TITLES = ['Passport', 'Charger', '2 eggs'];

function formatList(formatLine, separator = '\n') {
  return TITLES.map(formatLine).join(separator);
}

test('parses a list that mixes styles', () => {
  expect(parseActionTitles('- [x] Passport\r\n\r\n2) Charger\n• 2 eggs')).toEqual(TITLES);
});

test.each(['\n', '\r\n', '\r', '\u2028', '\u2029', '\v', '\n \n\t\n'])(
  'splits at %j',
  (separator) => {
    expect(parseActionTitles(TITLES.join(separator))).toEqual(TITLES);
  },
);

test.each([
  '- ',
  '* ',
  '+ ',
  '– ',
  '• ',
  '•',
  '◦\t',
  '\uF0B7\t',
  'o\t',
  '    ',
  '\u00A0\u00A0',
  '\uFEFF',
  '> - ',
  '[ ] ',
  '[] ',
  '- [ ] ',
  '* [X] ',
  '☐ ',
  '☑️ ',
  '✅',
  'FALSE\t',
  '[10/01/2027, 08:12] Me: ',
])('removes the prefix %j', (prefix) => {
  expect(parseActionTitles(formatList((title) => prefix + title))).toEqual(TITLES);
});

test.each([
  [['1. ', '2. ', '3. ']],
  [['1.\t', '2.\t', '3.\t']],
  [['(1) ', '(2) ', '(3) ']],
  [['1.- ', '2.- ', '3.- ']],
  [['1 - ', '2 - ', '3 - ']],
  [['1\t', '2\t', '3\t']],
  [['1.1. ', '1.2. ', '1.3. ']],
  [['a) ', 'b) ', 'c) ']],
  [['A. ', 'B. ', 'C. ']],
  [['i. ', 'ii. ', 'iii. ']],
  [['1️⃣ ', '2️⃣ ', '3️⃣ ']],
  [['1. [ ] ', '2. [x] ', '3. [ ] ']],
])('removes the numbering %j', (prefixes) => {
  expect(parseActionTitles(formatList((title, index) => prefixes[index] + title))).toEqual(TITLES);
});

test.each([
  ['trailing spreadsheet cells', (title) => `${title}\t\t`],
  ['quoted spreadsheet cells', (title) => `"${title}"`],
  ['Markdown table cells', (title) => `| ${title} |`],
  ['bold text', (title) => `- **${title}**`],
])('unwraps %s', (_, formatLine) => {
  expect(parseActionTitles(formatList(formatLine))).toEqual(TITLES);
});

test.each([
  '2 eggs',
  '1.5 kg flour',
  '1,5 l milk',
  '1/2 lemon',
  '2x batteries',
  '2 - 3 lemons',
  '-18 °C freezer',
  '+1 guest',
  '> 5 kg bag',
  '#1 priority',
  '7:30 alarm',
  '100% juice',
  'A. Smith',
  '1.º piso',
  '*ripe* pears',
  'o bien té',
  '2027',
  '12" pizza',
  '👨‍👩‍👧 photo',
  '🔑',
  '<b>Keys</b> & {{name}}',
])('keeps %j as it is', (title) => {
  expect(parseActionTitles(title)).toEqual([title]);
});

test('joins the lines of a quoted spreadsheet cell', () => {
  expect(parseActionTitles('Keys\r\n"Phone\ncharger"\r\n"12"" pizza"')).toEqual([
    'Keys',
    'Phone charger',
    '12" pizza',
  ]);
});

test('keeps a sign that follows a bullet', () => {
  expect(parseActionTitles('- -18 °C freezer')).toEqual(['-18 °C freezer']);
});

test('drops rules and empty bullets', () => {
  expect(parseActionTitles('Keys\n---\n-\n- [ ]\n3.\n```\nWallet')).toEqual(['Keys', 'Wallet']);
});

test('keeps repeated titles', () => {
  expect(parseActionTitles('Milk\nMilk')).toEqual(['Milk', 'Milk']);
});

test('does not shorten a long title', () => {
  expect(parseActionTitles('x'.repeat(81))).toEqual(['x'.repeat(81)]);
});
