const WRONG_TYPES = [undefined, null, true, [], [[]], [null], ["a", "a"], {}, { length: 1 }];
const NUMBERS = [0, -1, 1.5, 32_768, 2 ** 31 - 1, 2 ** 31, Number.MAX_SAFE_INTEGER, 1e308];
const DECIMALS = [
  "0",
  "-0",
  "-1",
  ".",
  "1.",
  ".5",
  "1e9",
  "NaN",
  "Infinity",
  "0x10",
  "1,5",
  "٢٫٥",
  "0.0001",
  "999999999.99",
  "999999999.999",
  "9".repeat(400),
];
const DATES = [
  "0000-00-00",
  "0001-01-01",
  "1900-01-01",
  "2027-02-30",
  "2999-12-31",
  "275760-09-13",
];
const TEXTS = [
  "",
  " ",
  "\0",
  "a\0b",
  "\ud800",
  "\r\n",
  "\u200f",
  "\u0640\u064e",
  "%",
  "\\",
  "'\"",
  "{,}",
  "../..",
  "__proto__",
  "constructor",
  "a@b",
  "00000000-0000-0000-0000-000000000000",
];
/** The last two grow when they are encoded or normalized. */
const LONG_TEXTS = ["x".repeat(5000), "a ".repeat(45), "😀".repeat(25), "\ufdfa".repeat(60)];

export const MALFORMED_VALUES = [
  ...WRONG_TYPES,
  ...NUMBERS,
  ...DECIMALS,
  ...DATES,
  ...TEXTS,
  ...LONG_TEXTS,
];

const MULTIPART_TYPE = "multipart/form-data; boundary=x";
const FILE_PART_HEADER =
  '--x\r\nContent-Disposition: form-data; name="file"; filename="a.csv"\r\n\r\n';

/** Pairs of Content-Type and body. */
export const MALFORMED_BODIES = [
  ...[
    "",
    "{",
    "null",
    "[]",
    "1",
    '"text"',
    '{"__proto__":{}}',
    "[".repeat(5000) + "]".repeat(5000),
  ].map((body) => ["application/json", body]),
  ["application/json", Buffer.from([0xff, 0xfe, 0x00])],
  ["text/plain", "text"],
  ["application/x-www-form-urlencoded", "name=a"],
  [";", "{}"],
  ["multipart/form-data", "--x--"],
  [MULTIPART_TYPE, ""],
  [MULTIPART_TYPE, "--x--\r\n"],
  [MULTIPART_TYPE, `${FILE_PART_HEADER}truncated`],
  [MULTIPART_TYPE, `${FILE_PART_HEADER}\r\n--x--\r\n`],
  [MULTIPART_TYPE, `${FILE_PART_HEADER}PK\x03\x04\0\0\r\n--x--\r\n`],
];

export const MALFORMED_QUERY_STRINGS = [
  "?%",
  "?q=%ff",
  "?q=a&q=b&page=1&page=2",
  "?q[a]=b",
  "?__proto__=a",
  "?=&&=",
];
