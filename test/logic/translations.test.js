import fs from 'node:fs';
import path from 'node:path';

import { ICON_NAMES } from '../../constants/icons';
import LICENSES from '../../constants/licenses.json';
import { PALETTE } from '../../constants/palette';
import {
  APPEARANCE_OPTIONS,
  LANGUAGE_OPTIONS,
  PHOTO_RETENTION_OPTIONS,
} from '../../constants/settings';
import { TEMPLATES } from '../../constants/templates';
import { WEEKDAY_PRESETS } from '../../constants/time';
import en from '../../locales/en.json';
import es from '../../locales/es.json';
import { COLLECTION_KEYS } from '../../storage/keys';

const SOURCE_DIRECTORIES = [
  'components',
  'hooks',
  'navigation',
  'screens',
  'storage',
  'stores',
  'utils',
];
const PLURAL_SUFFIX = /_(zero|one|other)$/;

// The values of each key that the source builds with a template literal.
const KEY_FAMILIES = {
  'about.assets': Object.keys(LICENSES),
  appearances: APPEARANCE_OPTIONS,
  colors: Object.keys(PALETTE),
  icons: ICON_NAMES,
  languages: LANGUAGE_OPTIONS,
  'recovery.without': ['settings', ...COLLECTION_KEYS],
  'restore.contents': [...COLLECTION_KEYS, 'runs', 'photos'],
  'retention.periods': PHOTO_RETENTION_OPTIONS.map((days) => days ?? 'always'),
  templates: TEMPLATES.flatMap(({ id, actionIcons }) => [
    `${id}.name`,
    ...Object.keys(actionIcons).map((actionId) => `${id}.actions.${actionId}`),
  ]),
  weekdayPresets: Object.keys(WEEKDAY_PRESETS),
};

function flattenTable(table, prefix = '') {
  return Object.entries(table).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenTable(value, `${prefix}${key}.`),
  );
}

function readSource() {
  return SOURCE_DIRECTORIES.map((directory) => path.join(__dirname, '../..', directory))
    .flatMap((directory) =>
      fs.readdirSync(directory, { recursive: true }).map((name) => path.join(directory, name)),
    )
    .filter((filePath) => filePath.endsWith('.js'))
    .map((filePath) => fs.readFileSync(filePath, 'utf8'))
    .join('\n');
}

function listUsedKeys() {
  const source = readSource();
  const listMatches = (text, pattern) => [...text.matchAll(pattern)].map((match) => match[1]);
  const literalKeys = listMatches(source, /'([a-z]\w*(?:\.\w+)+)'/g).filter(
    (key) => !key.endsWith('.json'),
  );
  const errorKeys = listMatches(source, /(?:new AppError|rethrowAs|toAppError)\(([^){]*)/g)
    .flatMap((callArguments) => listMatches(callArguments, /'(\w+)'/g))
    .map((code) => `errors.${code}`);
  const familyKeys = Object.entries(KEY_FAMILIES).flatMap(([prefix, names]) =>
    names.map((name) => `${prefix}.${name}`),
  );
  return new Set([...literalKeys, ...errorKeys, ...familyKeys]);
}

const englishEntries = flattenTable(en);
const spanishEntries = flattenTable(es);
const definedKeys = new Set(englishEntries.map(([key]) => key.replace(PLURAL_SUFFIX, '')));

test('defines every key that the app uses', () => {
  expect([...listUsedKeys()].filter((key) => !definedKeys.has(key))).toEqual([]);
});

test('defines no key that the app does not use', () => {
  const usedKeys = listUsedKeys();

  expect([...definedKeys].filter((key) => !usedKeys.has(key))).toEqual([]);
});

test('has the same keys and placeholders in both languages', () => {
  const describeEntries = (entries) =>
    entries.map(([key, text]) => [key, (text.match(/{{\w+}}/g) ?? []).sort()]);

  expect(describeEntries(spanishEntries)).toEqual(describeEntries(englishEntries));
});

test('has a singular for every plural', () => {
  const listKeysWithSuffix = (suffix) =>
    englishEntries.filter(([key]) => key.endsWith(suffix)).map(([key]) => key.replace(suffix, ''));

  expect(listKeysWithSuffix('_one')).toEqual(listKeysWithSuffix('_other'));
});

test('avoids wording that urges checking, and the Spanish terms that the app does not use', () => {
  const avoidedWording =
    /check again|don.t forget|is safe|streak|overdue|\bOCD\b|\bTOC\b|no olvides|escenario|ejecuci/i;

  expect(
    [...englishEntries, ...spanishEntries].filter(([, text]) => avoidedWording.test(text)),
  ).toEqual([]);
});
