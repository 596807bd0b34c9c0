// Asks before a screen with unsaved input is left by a button or a back gesture.

import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useConfirm } from '../components';
import { translate } from '../i18n';
import { useCloseScreen } from './useCloseScreen';
import { useStackNavigation } from './useStackNavigation';

interface DiscardGuard {
  /** Closes the screen without asking. Call it after a save. */
  leaveScreen(): void;
}

export function useDiscardGuard(hasUnsavedInput: boolean): DiscardGuard {
  const confirm = useConfirm();
  const navigation = useStackNavigation();
  const closeScreen = useCloseScreen();
  const isSavedRef = useRef(false);

  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    const canLeave =
      isSavedRef.current ||
      (await confirm({
        title: translate('community.form.discardTitle'),
        confirmLabel: translate('common.discard'),
        cancelLabel: translate('community.form.keepEditing'),
        isDestructive: true,
      }));
    if (canLeave) navigation.dispatch(data.action);
  });

  return {
    leaveScreen() {
      isSavedRef.current = true;
      closeScreen();
    },
  };
}
