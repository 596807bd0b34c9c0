// Asks before a sent or unsent review is deleted.

import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, useConfirm } from '..';

interface DeleteReviewButtonProps {
  onConfirm: () => void;
}

export function DeleteReviewButton({
  onConfirm,
}: DeleteReviewButtonProps): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('community.actions.deleteTitle'),
      message: t('community.actions.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) onConfirm();
  }

  return (
    <IconButton
      icon={Trash}
      variant="plain"
      color="secondary"
      label={t('community.actions.delete')}
      onPress={confirmDeletion}
    />
  );
}
