const FILTERED = '[Filtered]';

const SECRET_NAME = [
  'authorization',
  'cookie',
  'password',
  'secret',
  'token',
  'credential',
  'card_?number',
  'cv[vc]',
  'expiry',
  'nonce',
  'certificate',
  'activation_?data',
  'pass_?data',
  'opaque_?payment_?card',
  'query',
].join('|');

const SECRET_KEY = new RegExp(`${SECRET_NAME}|^(code|pan|otp)$`, 'i');

/** Applied in order. Each pair is a pattern and its replacement. */
const TEXT_RULES: readonly (readonly [RegExp, string])[] = [
  [/\bBearer\s+\S+/gi, FILTERED],
  // A JSON Web Token.
  [/\beyJ[\w-]+\.[\w-]+\.[\w-]*/g, FILTERED],
  // A card number, with or without separators.
  [/(?<!\d)\d(?:[\s-]?\d){12,18}(?!\d)/g, FILTERED],
  // A named secret in JSON, a query or a log line.
  [
    new RegExp(
      `((?:${SECRET_NAME})\\w*\\\\?"?\\s*[:=]\\s*)("(?:[^"\\\\]|\\\\.)*"|[^\\s,&}]+)`,
      'gi',
    ),
    `$1${FILTERED}`,
  ],
  [/\b(cv[vc]\W{1,3})\d{3,4}\b/gi, `$1${FILTERED}`],
  // A one-time code.
  [/\b\d{3} ?\d{3}\b/g, FILTERED],
  // The query of a URL, which holds the user's searches.
  [/(https?:\/\/[^\s?]+)\?\S+/g, '$1'],
];

/** Returns a deep copy of a JSON value without card numbers, CVVs, codes, passwords and tokens. */
export function scrubSecrets<Value>(value: Value): Value {
  if (typeof value === 'string') {
    return TEXT_RULES.reduce<string>(
      (text, [pattern, replacement]) => text.replace(pattern, replacement),
      value,
    ) as Value;
  }
  if (Array.isArray(value)) {
    return value.map(scrubSecrets) as Value;
  }
  if (typeof value === 'object' && value !== null) {
    const entries = Object.entries(value).map(([key, item]) => [
      key,
      SECRET_KEY.test(key) ? FILTERED : scrubSecrets(item),
    ]);
    return Object.fromEntries(entries) as Value;
  }
  return value;
}
