// Shows its children once the account's stays are known, so that no screen
// presents a balance computed from part of them.

import type { ReactNode } from 'react';

import { ErrorState, Skeleton } from '../../../components';
import type { StaysState } from '../../../hooks/schengen/useStays';

interface StaysGateProps {
  state: StaysState;
  children: ReactNode;
}

export function StaysGate({ state, children }: StaysGateProps): ReactNode {
  if (state.isComplete) return children;
  if (state.error)
    return <ErrorState message={state.error.message} onRetry={state.refetch} />;
  return (
    <>
      <Skeleton height={264} radius="sheet" />
      <Skeleton height={54} radius="card" />
      <Skeleton height={160} radius="card" />
    </>
  );
}
