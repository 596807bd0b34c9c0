// Flags a report or reading after a confirmation. A moderator hides it instead.

import type { ItemReference } from '@wayover/shared';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '../../components';
import { useSignInGate } from '../useSignInGate';
import { useCommunityActions } from './useCommunityActions';
import { useIsModerator } from './useIsModerator';

export function useFlagWait(): (wait: ItemReference) => void {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { runSignedIn } = useSignInGate();
  const { flagItem, decideItem } = useCommunityActions();
  const isModerator = useIsModerator();

  async function confirmFlag(wait: ItemReference): Promise<void> {
    const isConfirmed = await confirm({
      title: t('community.actions.flagWaitTitle'),
      message: t('community.actions.flagWaitMessage'),
      confirmLabel: t('community.actions.flagWait'),
    });
    if (isConfirmed) runSignedIn(() => flagItem(wait, 'wrong'));
  }

  async function confirmHide(wait: ItemReference): Promise<void> {
    const isConfirmed = await confirm({
      title: t('community.actions.hideWaitTitle'),
      message: t('community.actions.hideWaitMessage'),
      confirmLabel: t('community.actions.hide'),
      isDestructive: true,
    });
    if (isConfirmed) await decideItem(wait, 'hide');
  }

  return isModerator ? confirmHide : confirmFlag;
}
