// Asks before a sent or unsent review is deleted.

import { useTranslation } from 'react-i18next';

import { useConfirm } from '../../components';

export function useConfirmReviewDeletion(): (
  onConfirm: () => void
) => Promise<void> {
  const { t } = useTranslation();
  const confirm = useConfirm();

  return async onConfirm => {
    const isConfirmed = await confirm({
      title: t('community.actions.deleteTitle'),
      message: t('community.actions.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) onConfirm();
  };
}
