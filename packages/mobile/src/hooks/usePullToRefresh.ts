// Props for a list or RefreshControl. The spinner shows only for a pull, not
// for a refetch in the background.

import { useState } from 'react';

interface RefreshProps {
  refreshing: boolean;
  onRefresh(): void;
}

export function usePullToRefresh(
  refetch: () => Promise<unknown>
): RefreshProps {
  const [isRefreshing, setIsRefreshing] = useState(false);
  return {
    refreshing: isRefreshing,
    onRefresh() {
      setIsRefreshing(true);
      refetch().finally(() => setIsRefreshing(false));
    },
  };
}
