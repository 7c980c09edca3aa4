// Removes what Node has and Hermes lacks, so that code which relies on it fails here too.
for (const name of ['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter']) {
  delete Intl[name];
}
delete global.crypto;
