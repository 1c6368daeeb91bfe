// Hermes has no Intl.Locale or Intl.PluralRules, which ICU plural messages need.
import '@formatjs/intl-locale/polyfill.js';
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
