import { maskCardNumber, maskExpiry } from './mask-input';
import {
  parseAmount,
  parseCardNumber,
  parseCvv,
  parseExpiry,
  parseOneTimeCode,
} from './parse-input';

describe.each(['en', 'fr'] as const)('parseAmount in %s', (language) => {
  test.each([
    ['1234.56', 123456],
    ['$1,234.56', 123456],
    ['1 234,56', 123456],
    ['1\u00A0234,56', 123456],
    ['1\u202F234,56', 123456],
    ['1234,56 $', 123456],
    ['1.234,56', 123456],
    ['14,99', 1499],
    ['19.99', 1999],
    [' $ 25 ', 2500],
    ['25.', 2500],
    ['.5', 50],
    ['100 000', 10000000],
    ['1,000,000', 100000000],
  ])('reads %j as %i cents', (text, value) => {
    expect(parseAmount(text, language)).toEqual({ value });
  });

  test.each([
    ['', 'amountRequired'],
    ['$', 'amountRequired'],
    ['.', 'amountInvalid'],
    ['-5', 'amountInvalid'],
    ['1e3', 'amountInvalid'],
    ['12 34', 'amountInvalid'],
    ['1,23,456', 'amountInvalid'],
    ['1,234,56', 'amountInvalid'],
    ['9'.repeat(1000), 'amountInvalid'],
    ['1.234', 'amountAmbiguous'],
    ['0.125', 'amountTooPrecise'],
    ['1,234.567', 'amountTooPrecise'],
  ])('rejects case %# with a named cause', (text, error) => {
    expect(parseAmount(text, language)).toEqual({ error });
  });
});

test('1,234 is 1234 dollars in English', () => {
  expect(parseAmount('1,234', 'en')).toEqual({ value: 123400 });
});

test('1,234 is ambiguous in French', () => {
  expect(parseAmount('1,234', 'fr')).toEqual({ error: 'amountAmbiguous' });
});

describe('parseCardNumber', () => {
  test.each([
    '4242424242424242',
    '4242 4242 4242 4242',
    '4242-4242-4242-4242',
    '\t4242424242424242\n',
  ])('accepts %j', (text) => {
    expect(parseCardNumber(text)).toEqual({ value: '4242424242424242' });
  });

  test.each([
    [' ', 'cardNumberRequired'],
    ['4242 4242 4242 424O', 'cardNumberNotNumeric'],
    ['4242 4242', 'cardNumberLength'],
    ['4242 4242 4242 4242 4242', 'cardNumberLength'],
    ['4242 4242 4242 4241', 'cardNumberChecksum'],
    ['2442 4242 4242 4242', 'cardNumberChecksum'],
  ])('rejects %j with %s', (text, error) => {
    expect(parseCardNumber(text)).toEqual({ error });
  });
});

describe('parseExpiry', () => {
  const august2029 = { value: { expiryMonth: 8, expiryYear: 2029 } };

  test.each(['08/29', '8/29', '0829', '08/2029', ' 08 / 29 ', '08-29'])('accepts %j', (text) => {
    expect(parseExpiry(text, '2027-01')).toEqual(august2029);
  });

  test.each(['0829', '829', '082029', '08/29'])('accepts %j after masking', (text) => {
    expect(parseExpiry(maskExpiry(text), '2027-01')).toEqual(august2029);
  });

  test('accepts a card in its expiry month', () => {
    expect(parseExpiry('08/29', '2029-08')).toEqual(august2029);
  });

  test.each([
    ['08/29', 'expiryPast'],
    ['13/30', 'expiryMonth'],
    ['00/30', 'expiryMonth'],
    ['08/2', 'expiryInvalid'],
    ['', 'expiryInvalid'],
  ])('rejects %j with %s in September 2029', (text, error) => {
    expect(parseExpiry(text, '2029-09')).toEqual({ error });
  });
});

describe('parseCvv', () => {
  test('keeps a leading zero', () => {
    expect(parseCvv(' 012 ')).toEqual({ value: '012' });
  });

  test.each(['12', '12345', '12a'])('rejects %j', (text) => {
    expect(parseCvv(text)).toEqual({ error: 'cvvInvalid' });
  });
});

describe('parseOneTimeCode', () => {
  test.each(['012345', '012 345', ' 012345\n'])('accepts %j', (text) => {
    expect(parseOneTimeCode(text)).toEqual({ value: '012345' });
  });

  test.each(['01234', '0123456', '01234a'])('rejects %j', (text) => {
    expect(parseOneTimeCode(text)).toEqual({ error: 'codeInvalid' });
  });
});

test('maskCardNumber regroups pasted text without a trailing space', () => {
  expect(maskCardNumber(' 42-424242 4242 ')).toBe('4242 4242 4242');
});
