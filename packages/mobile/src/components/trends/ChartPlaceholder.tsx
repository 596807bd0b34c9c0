// A chart's skeleton while it loads, or its error state.

import type { ReactElement } from 'react';

import type { ApiError } from '../../helpers/apiError';
import { ErrorState } from '../EmptyState';
import { Skeleton } from '../Skeleton';

interface ChartPlaceholderProps {
  blockHeights: number[];
  error: ApiError | null;
  onRetry: () => void;
}

export function ChartPlaceholder({
  blockHeights,
  error,
  onRetry,
}: ChartPlaceholderProps): ReactElement {
  if (error) return <ErrorState message={error.message} onRetry={onRetry} />;
  return (
    <>
      {blockHeights.map((height, index) => (
        <Skeleton key={index} height={height} />
      ))}
    </>
  );
}
