// Shows a failed API call or storage write in a toast.

import { useCallback } from 'react';

import { useToast } from '../components';
import { getErrorMessage } from '../helpers/apiError';

export function useErrorToast(): (error: unknown) => void {
  const showToast = useToast();
  return useCallback(
    (error: unknown) =>
      showToast({ message: getErrorMessage(error), tone: 'error' }),
    [showToast]
  );
}
