// Signs out after a confirmation that warns of anything unsent.

import { useConfirm, useToast } from '../../components';
import { useServices } from '../../context/ServicesContext';
import { translate } from '../../i18n';
import { profileQueueKind } from '../../services/account';
import { useQueueTimer } from '../reporting/useQueueTimer';
import { useErrorToast } from '../useErrorToast';
import { useQueueItems } from '../useQueueItems';

export function useSignOut(): () => Promise<void> {
  const { account } = useServices();
  const confirm = useConfirm();
  const showToast = useToast();
  const showError = useErrorToast();
  const { timer } = useQueueTimer();
  const queuedCount = useQueueItems().filter(
    item => item.kind !== profileQueueKind.name
  ).length;
  const unsentCount = queuedCount + (timer ? 1 : 0);

  return async () => {
    const isConfirmed = await confirm({
      title: translate('account.signOut.question'),
      message:
        unsentCount > 0
          ? translate('account.signOut.unsentWarning', { count: unsentCount })
          : translate('account.signOut.message'),
      confirmLabel: translate(
        unsentCount > 0
          ? 'account.signOut.discardAndSignOut'
          : 'account.signOut.action'
      ),
      cancelLabel: translate('account.signOut.cancel'),
      isDestructive: unsentCount > 0,
    });
    if (!isConfirmed) return;

    await account
      .signOut()
      .then(
        () => showToast({ message: translate('account.signOut.done') }),
        showError
      );
  };
}
