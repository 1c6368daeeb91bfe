// Removes what Node has and Hermes lacks, so that code which uses it fails in Jest as on a phone.
const MISSING_MEMBERS = [
  [
    Intl,
    [
      'DisplayNames',
      'DurationFormat',
      'ListFormat',
      'Locale',
      'PluralRules',
      'RelativeTimeFormat',
      'Segmenter',
      'supportedValuesOf',
    ],
  ],
  [Intl.DateTimeFormat.prototype, ['formatRange', 'formatRangeToParts']],
  // Hermes has formatToParts on Android only.
  [
    Intl.NumberFormat.prototype,
    ['formatRange', 'formatRangeToParts', 'formatToParts'],
  ],
  [Array, ['fromAsync']],
  [Array.prototype, ['toSorted']],
  [Map, ['groupBy']],
  [Object, ['groupBy']],
  [String.prototype, ['isWellFormed', 'toWellFormed']],
  [global, ['structuredClone', 'TextDecoder']],
];

for (const [owner, names] of MISSING_MEMBERS) {
  names.forEach(name => delete owner[name]);
}
