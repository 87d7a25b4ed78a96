import fc from "fast-check";

const AWKWARD_TEXT = [
  ...["", " ", "\0", "a\0b", "\ud800", "🏡".repeat(40), "x".repeat(6000), "%", "..", "../..", "'"],
  ...[
    "null",
    "true",
    "NaN",
    "-1",
    "1e999",
    "__proto__",
    "constructor",
    "toString",
    "a.99999999999",
  ],
  ...["0000-01-01", "2027-02-30", "2027-02-30T00:00:00Z", "9999-12-31T23:59:59-23:59"],
  ...["0000-01-01T00:00:00+23:59", "2000-01-01T00:00:00Z", "2999-12-31T23:59:59.999999Z"],
  ...["00000000-0000-0000-0000-000000000000", "FFFFFFFF-FFFF-FFFF-FFFF-FFFFFFFFFFFF"],
  ...["javascript:alert(1)", "//example.com", "https://", "https://[", "+44", "a@b"],
  ...["sold", "reserved", "coming_soon", "archived", "draft", "sold_out", "tour_web"],
];
const AWKWARD_NUMBERS = [0, -1, 0.5, 5e-324, 2 ** 31, 2 ** 53, -(2 ** 63), 1e308];

export const junkText = fc.oneof(
  { weight: 3, arbitrary: fc.constantFrom(...AWKWARD_TEXT) },
  fc.string({ unit: "binary" }),
  fc.string(),
);

export const junkValue = fc.oneof(
  { weight: 3, arbitrary: junkText },
  fc.constantFrom(...AWKWARD_NUMBERS),
  fc.constantFrom(undefined, null, true, [], {}, [null], [[]], { toString: 1 }, { length: 1e9 }),
  fc.jsonValue({ maxDepth: 2 }),
);

const AWKWARD_HEADERS = {
  authorization: ["", "Bearer", "Bearer a.b.c", "Basic Og==", "Bearer eyJhbGciOiJub25lIn0.e30."],
  "content-type": [
    ...["", ";", "text/plain", "application/json; charset=utf-16", "multipart/form-data"],
    ...["multipart/form-data; boundary=", "multipart/form-data; boundary=x", "multipart/mixed"],
  ],
  "content-encoding": ["gzip", "br"],
  "accept-encoding": ["*", "br", "identity;q=0", "gzip;q=x", ","],
  range: ["bytes=9999999-", "bytes=-0", "bytes=5-1", "bytes=0-1,3-4", "lines=1"],
  "if-match": ['"other"'],
  "if-none-match": ["*"],
  "if-modified-since": ["never"],
  "idempotency-key": ["", "1"],
  "x-push-token": ["", "short"],
  "x-forwarded-for": ["", ",", "unknown", "[::1]:1", "1", "fe80::1%eth0"],
};

/** `[name, value]`, of the kind that HTTP lets through. */
export const junkHeader = fc
  .constantFrom(...Object.entries(AWKWARD_HEADERS))
  .chain(([name, values]) =>
    fc.tuple(fc.constant(name), fc.oneof(fc.constantFrom(...values), fc.string())),
  );

/** For an address. Half a surrogate pair has no encoding, so it stands for a broken one. */
export const encodeJunk = (text) => (text.isWellFormed() ? encodeURIComponent(text) : "%ED%A0%");
