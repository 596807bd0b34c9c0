// Removes a wrong input: its author withdraws it, and anyone else flags it.

import type { BreakdownInput } from '../../helpers/breakdown/breakdownInputs';
import { useFlagWait } from '../community/useFlagWait';
import { useOwnInputActions } from '../reporting/useOwnInputActions';
import { useApiQuery } from '../useApiQuery';

interface InputCorrection {
  isOwnInput(input: BreakdownInput): boolean;
  /** Asks for confirmation first. */
  correctInput(input: BreakdownInput): void;
}

export function useInputCorrection(): InputCorrection {
  const flagWait = useFlagWait();
  const { withdrawSentInput } = useOwnInputActions();
  const { reports = [], readings = [] } =
    useApiQuery('listOwnInputs', {}).data ?? {};
  const ownInputsById = new Map(
    [...reports, ...readings].map(input => [input.id, input])
  );

  return {
    isOwnInput: ({ id }) => ownInputsById.has(id),
    correctInput({ id, kind }) {
      const ownInput = ownInputsById.get(id);
      if (ownInput) void withdrawSentInput(ownInput);
      else flagWait({ id, kind });
    },
  };
}
