// Node has these and Hermes does not. Without them, code that would crash a phone fails its test.
const MISSING_INTL_APIS = [
  "DisplayNames",
  "ListFormat",
  "Locale",
  "PluralRules",
  "RelativeTimeFormat",
  "Segmenter",
  "supportedValuesOf",
];

for (const name of MISSING_INTL_APIS) delete Intl[name];
delete Array.prototype.toSorted;
