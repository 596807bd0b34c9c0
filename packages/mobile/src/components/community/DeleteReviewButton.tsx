// Asks before a sent or unsent review is deleted.

import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { translate } from '../../i18n';
import { IconButton, useConfirm } from '..';

interface DeleteReviewButtonProps {
  onConfirm: () => void;
}

export function DeleteReviewButton({
  onConfirm,
}: DeleteReviewButtonProps): ReactElement {
  const confirm = useConfirm();

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: translate('community.actions.deleteTitle'),
      message: translate('community.actions.deleteMessage'),
      confirmLabel: translate('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) onConfirm();
  }

  return (
    <IconButton
      icon={Trash}
      variant="plain"
      color="secondary"
      label={translate('community.actions.delete')}
      onPress={confirmDeletion}
    />
  );
}
