// Asks before the user leaves a screen that has unsaved input.

import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '../../components';
import { useStackNavigation } from '../useStackNavigation';

/** Call `allowLeaving` before closing the screen after a save. */
export function useDiscardGuard(isDirty: boolean): { allowLeaving(): void } {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const confirm = useConfirm();
  const isLeavingAllowed = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    const canLeave =
      isLeavingAllowed.current ||
      (await confirm({
        title: t('schengen.editor.discardTitle'),
        confirmLabel: t('common.discard'),
        cancelLabel: t('schengen.editor.keepEditing'),
        isDestructive: true,
      }));
    if (canLeave) navigation.dispatch(data.action);
  });

  return {
    allowLeaving() {
      isLeavingAllowed.current = true;
    },
  };
}
