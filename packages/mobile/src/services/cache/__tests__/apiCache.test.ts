import { focusManager } from '@tanstack/react-query';

import { ApiError } from '../../../helpers/apiError';
import { createApiCache } from '../apiCache';

test('a 503 in the background does not block the next fetch', async () => {
  jest.useFakeTimers();
  focusManager.setFocused(false);
  const call = jest
    .fn()
    .mockRejectedValue(new ApiError({ status: 503, code: 'unavailable' }));
  const cache = createApiCache({ call }, { now: () => new Date() });
  const options = cache.getQueryOptions('listRates', {});

  cache.queryClient.prefetchQuery(options);
  await jest.runAllTimersAsync();
  cache.queryClient.prefetchQuery(options);
  await jest.runAllTimersAsync();

  expect(call).toHaveBeenCalledTimes(2);
});
