import { scrubSecrets } from './scrub-secrets';

it.each([
  ['card 4111111111111111 refused', 'card [Filtered] refused'],
  ['card 4111 1111 1111 1111 refused', 'card [Filtered] refused'],
  ['card 4111-1111-1111-1111', 'card [Filtered]'],
  ['CVV 123 is wrong', 'CVV [Filtered] is wrong'],
  ['{"cvv":"123","last4":"4821"}', '{"cvv":[Filtered],"last4":"4821"}'],
  ['{"password": "two \\"quoted\\" words"}', '{"password": [Filtered]}'],
  ['token=abc123&page=2', 'token=[Filtered]&page=2'],
  ['code 012345 expired', 'code [Filtered] expired'],
  ['code 012 345 expired', 'code [Filtered] expired'],
  ['sent Bearer opaque-value', 'sent [Filtered]'],
  ['session eyJhbGciOi.eyJzdWIi.c2ln ended', 'session [Filtered] ended'],
  ['GET https://a.example/transactions?search=clinic', 'GET https://a.example/transactions'],
])('scrubs %s', (text, expected) => {
  expect(scrubSecrets(text)).toBe(expected);
});

it('scrubs the value of a secret key at any depth, whatever its type', () => {
  const value = { requests: [{ body: { cvv: 123, code: '1', pushToken: { id: 'a' } } }] };
  expect(scrubSecrets(value)).toEqual({
    requests: [{ body: { cvv: '[Filtered]', code: '[Filtered]', pushToken: '[Filtered]' } }],
  });
});

it('keeps what a developer needs', () => {
  const value = { message: 'PATCH /cards returned 503', status_code: 503, url: null };
  expect(scrubSecrets(value)).toEqual(value);
});
