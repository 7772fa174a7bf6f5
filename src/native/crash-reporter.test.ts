import * as Sentry from '@sentry/react-native';

import { createCrashReporter } from './crash-reporter';

jest.mock('@sentry/react-native', () => ({ init: jest.fn(), captureException: jest.fn() }));

const DSN = 'https://key@sentry.example.com/1';

function getSentryOptions() {
  createCrashReporter(DSN);
  return jest.mocked(Sentry.init).mock.lastCall?.[0];
}

function prepareEvent(event: Partial<Sentry.ErrorEvent>) {
  return getSentryOptions()?.beforeSend?.({ ...event, type: undefined }, {});
}

beforeEach(() => jest.clearAllMocks());

it('never starts Sentry without a DSN', () => {
  createCrashReporter(undefined).captureError(new Error('render failed'));
  expect(Sentry.init).not.toHaveBeenCalled();
  expect(Sentry.captureException).not.toHaveBeenCalled();
});

it('reports an error when it has a DSN', () => {
  const error = new Error('render failed');
  createCrashReporter(DSN).captureError(error);
  expect(Sentry.captureException).toHaveBeenCalledWith(error);
});

it('attaches no picture of the screen and no personal data', () => {
  expect(getSentryOptions()).toMatchObject({
    attachScreenshot: false,
    attachViewHierarchy: false,
    sendDefaultPii: false,
  });
});

it('removes a card number from each part of an event', () => {
  const cardNumber = '4111111111111111';
  const event = prepareEvent({
    message: cardNumber,
    exception: { values: [{ type: 'Error', value: `Invalid ${cardNumber}` }] },
    extra: { input: cardNumber },
    contexts: { form: { input: cardNumber } },
    tags: { input: cardNumber },
    request: { data: cardNumber },
    breadcrumbs: [{ category: 'ui.click', message: cardNumber }],
  });
  expect(JSON.stringify(event)).not.toContain(cardNumber);
  expect(event).toMatchObject({ exception: { values: [{ value: 'Invalid [Filtered]' }] } });
});

it('keeps stack frames and the event id', () => {
  const event = {
    event_id: '1234567890123456abcdef1234567890',
    exception: { values: [{ stacktrace: { frames: [{ filename: 'app:///123456.bundle' }] } }] },
  };
  expect(prepareEvent(event)).toMatchObject(event);
});

it('drops console breadcrumbs that were merged from the native side', () => {
  const breadcrumbs = [{ category: 'console' }, { category: 'navigation' }];
  expect(prepareEvent({ breadcrumbs })).toMatchObject({
    breadcrumbs: [{ category: 'navigation' }],
  });
});

it('scrubs a breadcrumb before the native side stores it', () => {
  const prepareBreadcrumb = getSentryOptions()?.beforeBreadcrumb;
  expect(prepareBreadcrumb?.({ category: 'console', message: 'text' })).toBeNull();
  expect(prepareBreadcrumb?.({ message: 'code 012345' })).toEqual({ message: 'code [Filtered]' });
});
