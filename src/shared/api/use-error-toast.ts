import { showToast } from '@/shared/ui/toast';

import { useErrorMessage } from './error-message';

/** Returns a mutation's `onError` handler, which shows the cause in a toast. */
export function useErrorToast(): (error: Error) => void {
  const getErrorMessage = useErrorMessage();
  return (error) => showToast({ type: 'error', message: getErrorMessage(error) });
}
