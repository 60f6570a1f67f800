// Hermes has no Intl.PluralRules. Forcing the polyfill gives every runtime the same rules.
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/fr.js';
import '@formatjs/intl-pluralrules/locale-data/sw.js';
import '@formatjs/intl-pluralrules/locale-data/ha.js';
import '@formatjs/intl-pluralrules/locale-data/yo.js';
import '@formatjs/intl-pluralrules/locale-data/ig.js';
import '@formatjs/intl-pluralrules/locale-data/ak.js';
import '@formatjs/intl-pluralrules/locale-data/wo.js';
import '@formatjs/intl-pluralrules/locale-data/bm.js';
import '@formatjs/intl-pluralrules/locale-data/am.js';
import '@formatjs/intl-pluralrules/locale-data/zu.js';
import '@formatjs/intl-pluralrules/locale-data/so.js';
import '@formatjs/intl-pluralrules/locale-data/pt.js';
