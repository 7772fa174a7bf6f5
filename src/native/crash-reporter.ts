import * as Sentry from '@sentry/react-native';

import type { CrashReporter } from '@/shared/platform/adapters';

import { scrubSecrets } from './scrub-secrets';

function isConsoleBreadcrumb({ category }: Sentry.Breadcrumb): boolean {
  return category === 'console';
}

/** Leaves stack frames and ids as they are: they hold no user data, and symbolication needs them. */
function scrubEvent(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  const { message, logentry, extra, contexts, tags, exception } = event;
  return {
    ...event,
    ...scrubSecrets({ message, logentry, extra, contexts, tags }),
    request: undefined,
    // Native breadcrumbs are merged into the event without passing `beforeBreadcrumb`.
    breadcrumbs: scrubSecrets(event.breadcrumbs?.filter((item) => !isConsoleBreadcrumb(item))),
    exception: exception && {
      values: exception.values?.map((item) => ({ ...item, value: scrubSecrets(item.value) })),
    },
  };
}

/** Without a `dsn`, Sentry is never started and errors are dropped. */
export function createCrashReporter(dsn: string | undefined): CrashReporter {
  if (dsn === undefined) {
    return { captureError: () => undefined };
  }
  Sentry.init({
    dsn,
    sendDefaultPii: false,
    attachScreenshot: false,
    attachViewHierarchy: false,
    beforeSend: scrubEvent,
    // A native crash report skips `beforeSend`, and holds the breadcrumbs that pass here.
    beforeBreadcrumb: (item) => (isConsoleBreadcrumb(item) ? null : scrubSecrets(item)),
  });
  return { captureError: (error) => void Sentry.captureException(error) };
}
