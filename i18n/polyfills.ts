// Hermes has no Intl.PluralRules, which ICU plural messages need.
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
