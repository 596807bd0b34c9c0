// Signs out after a confirmation that warns of anything unsent.

import { useTranslation } from 'react-i18next';

import { useConfirm, useToast } from '../../components';
import { useServices } from '../../context/ServicesContext';
import { profileQueueKind } from '../../services/account';
import { useQueueTimer } from '../reporting/useQueueTimer';
import { useErrorToast } from '../useErrorToast';
import { useQueueItems } from '../useQueueItems';

export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation();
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
      title: t('account.signOut.question'),
      message:
        unsentCount > 0
          ? t('account.signOut.unsentWarning', { count: unsentCount })
          : t('account.signOut.message'),
      confirmLabel: t(
        unsentCount > 0
          ? 'account.signOut.discardAndSignOut'
          : 'account.signOut.action'
      ),
      cancelLabel: t('account.signOut.cancel'),
      isDestructive: unsentCount > 0,
    });
    if (!isConfirmed) return;

    await account
      .signOut()
      .then(() => showToast({ message: t('account.signOut.done') }), showError);
  };
}
