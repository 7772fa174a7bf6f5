import { parsePhoneNumber, parseWebsite } from './merchant-contact';

test.each([
  ['+15035550142', '+15035550142'],
  ['(503) 555-0142', '5035550142'],
  ['ask at the counter', undefined],
  ['*123#', undefined],
  [null, undefined],
])('parsePhoneNumber(%j) is %j', (phone, expectedNumber) => {
  expect(parsePhoneNumber(phone)).toBe(expectedNumber);
});

test.each([
  ['https://www.Example.com/menu?day=1', 'example.com'],
  ['http://example.com:8080', 'example.com'],
  ['https://example.com@example.org', undefined],
  ['mailto:shop@example.com', undefined],
  ['example.com', undefined],
  [null, undefined],
])('parseWebsite(%j) has the host %j', (website, expectedHost) => {
  expect(parseWebsite(website)?.host).toBe(expectedHost);
});
