// What a driver can do in My reports: fix or discard an unsent item, and
// withdraw a sent one.

import { useMutation } from '@tanstack/react-query';

import { useConfirm, useToast } from '../../components';
import { useServices } from '../../context/ServicesContext';
import { getInputKind } from '../../helpers/reporting/describeInput';
import { translate } from '../../i18n';
import { withdrawInput } from '../../services/reports';
import { useErrorToast } from '../useErrorToast';
import { useStackNavigation } from '../useStackNavigation';
import type { SentInput, UnsentItem } from './useOwnInputs';

interface OwnInputActions {
  /** The id of the input whose withdrawal is in flight. */
  withdrawingId: string | null;
  /** Opens a report or reading in its form, and retries any other item. */
  fixItem(item: UnsentItem): void;
  discardItem(item: UnsentItem): Promise<void>;
  withdrawSentInput(input: SentInput): Promise<void>;
}

export function useOwnInputActions(): OwnInputActions {
  const services = useServices();
  const navigation = useStackNavigation();
  const confirm = useConfirm();
  const showToast = useToast();
  const showError = useErrorToast();

  const withdrawal = useMutation({
    mutationFn: (input: SentInput) =>
      withdrawInput(services, getInputKind(input), input.id),
    onSuccess: () =>
      showToast({ message: translate('reporting.mine.withdrawn') }),
    onError: showError,
  });

  return {
    withdrawingId: withdrawal.isPending ? withdrawal.variables.id : null,

    fixItem({ id, input }) {
      if (!input) {
        services.queue.retry(id).catch(showError);
        return;
      }
      const { crossingId, direction, vehicle } = input;
      const params = { crossingId, direction, vehicle, refusedItemId: id };
      navigation.navigate(
        getInputKind(input) === 'report' ? 'ReportWait' : 'QueueReading',
        params
      );
    },

    async discardItem({ id }) {
      const isConfirmed = await confirm({
        title: translate('reporting.mine.discardQuestion'),
        message: translate('reporting.mine.discardMessage'),
        confirmLabel: translate('common.discard'),
        isDestructive: true,
      });
      if (isConfirmed) await services.queue.discard(id).catch(showError);
    },

    async withdrawSentInput(input) {
      const isConfirmed = await confirm({
        title: translate(
          `reporting.mine.withdrawQuestion.${getInputKind(input)}`
        ),
        message: translate('reporting.mine.withdrawMessage'),
        confirmLabel: translate('reporting.mine.withdraw'),
        isDestructive: true,
      });
      if (isConfirmed) withdrawal.mutate(input);
    },
  };
}
