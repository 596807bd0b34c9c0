// Flags a report or reading after a confirmation. A moderator hides it instead.

import type { ItemReference } from '@wayover/shared';

import { useConfirm } from '../../components';
import { translate } from '../../i18n';
import { useSignInGate } from '../useSignInGate';
import { useCommunityActions } from './useCommunityActions';
import { useIsModerator } from './useIsModerator';

export function useFlagWait(): (wait: ItemReference) => void {
  const confirm = useConfirm();
  const { runSignedIn } = useSignInGate();
  const { flagItem, decideItem } = useCommunityActions();
  const isModerator = useIsModerator();

  async function confirmFlag(wait: ItemReference): Promise<void> {
    const isConfirmed = await confirm({
      title: translate('community.actions.flagWaitTitle'),
      message: translate('community.actions.flagWaitMessage'),
      confirmLabel: translate('community.actions.flagWait'),
    });
    if (isConfirmed) runSignedIn(() => flagItem(wait, 'wrong'));
  }

  async function confirmHide(wait: ItemReference): Promise<void> {
    const isConfirmed = await confirm({
      title: translate('community.actions.hideWaitTitle'),
      message: translate('community.actions.hideWaitMessage'),
      confirmLabel: translate('community.actions.hide'),
      isDestructive: true,
    });
    if (isConfirmed) await decideItem(wait, 'hide');
  }

  return isModerator ? confirmHide : confirmFlag;
}
